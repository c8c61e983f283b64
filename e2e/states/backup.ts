import { SAMPLE_HISTORY } from '../../dev/sampleData/lookingBack';
import {
  chooseFile,
  createTextFile,
  EXPORT_FIXTURE_PATH,
  restartWithUnreadableFavorite,
} from '../support/backup';

async function openBackup({ app, t }) {
  await app.getButton(t('settings.data.backup')).click();
  await app.getButton(t('backup.export.action')).waitFor();
}

export const backupStates = [
  { name: 'backup', path: 'settings', prepare: openBackup },
  {
    name: 'backup-import-preview',
    path: 'settings',
    scenario: { rows: SAMPLE_HISTORY },
    async prepare({ app, t }) {
      await openBackup({ app, t });
      await chooseFile(
        app.getButton(t('backup.import.chooseFile')),
        EXPORT_FIXTURE_PATH,
      );
      await app.getButton(t('backup.preview.confirm')).waitFor();
    },
  },
  {
    name: 'backup-import-refused',
    path: 'settings',
    async prepare({ app, page, t }) {
      await openBackup({ app, t });
      await chooseFile(
        app.getButton(t('backup.import.chooseFile')),
        createTextFile('{}'),
      );
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'backup-delete-confirmation',
    path: 'settings',
    async prepare({ app, t }) {
      await app.getButton(t('backup.delete.row')).click();
      // A trial click only waits until the button is enabled.
      await app.getButton(t('backup.delete.confirm')).click({ trial: true });
    },
  },
  {
    name: 'backup-unreadable-notice',
    async prepare({ app, page, t }) {
      await restartWithUnreadableFavorite({ app, page });
      await app.getButton(t('backup.unreadable.dismiss')).waitFor();
    },
  },
];
