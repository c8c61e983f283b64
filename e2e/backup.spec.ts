import { readFileSync } from 'node:fs';
import { createSampleEntry } from '../dev/sampleData/journal';
import { SAMPLE_HISTORY } from '../dev/sampleData/lookingBack';
import {
  chooseFile,
  createTextFile,
  EXPORT_FIXTURE_PATH,
  restartWithUnreadableFavorite,
} from './support/backup';
import { selectSearchResult } from './support/cities';
import { expect, test } from './support/fixtures';

async function openBackup(app, scenario = {}) {
  await app.open('settings', scenario);
  await app.getButton('Export and import').click();
}

async function downloadExport({ app, page }) {
  const download = page.waitForEvent('download');
  await app.getButton('Export my data').click();
  return readFileSync(await (await download).path(), 'utf8');
}

test('export, delete and import give back the same data', async ({
  app,
  page,
}) => {
  await app.open('settings', {
    rows: SAMPLE_HISTORY,
    documents: {
      prayerSettings: { madhab: 'hanafi' },
      calendarSettings: { adjustmentDays: 1 },
    },
  });
  await app.getButton('Delete all data').click();
  await app.getButton('Export first').click();
  const text = await downloadExport({ app, page });
  await expect(page.getByText(/^Last export: .*2027/)).toBeVisible();

  await app.getButton('Back').click();
  await app.getButton('Delete all data').click();
  await app.getButton('Delete everything').click();
  await app.getButton('Continue').click();
  await selectSearchResult(page, 'Berlin');
  await app.getButton('Get started').click();

  await app.getButton('Settings').click();
  await app.getButton('Export and import').click();
  await chooseFile(app.getButton('Choose a file'), createTextFile(text));
  await expect(app.getText('2 new')).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Import settings too' }),
  ).toBeChecked();
  await app.getButton('Import').click();
  await expect(app.getText('Your data has been imported.')).toBeVisible();

  const expected = JSON.parse(text);
  expected.tables.settings[0].installId = expect.any(String);
  expect(JSON.parse(await downloadExport({ app, page }))).toEqual(expected);
});

test('a failed import can be retried, and keeps the settings of a phone in use', async ({
  app,
  page,
}) => {
  await openBackup(app, { rows: { journalEntries: [createSampleEntry()] } });
  await chooseFile(app.getButton('Choose a file'), EXPORT_FIXTURE_PATH);
  await app.setControl('storage', { failure: 'writes' });
  await app.getButton('Import').click();
  await expect(page.getByText('The import did not finish')).toBeVisible();

  await app.setControl('storage', { failure: 'none' });
  await app.getButton('Import').click();
  // The fixture's language is Turkish.
  await expect(app.getText('Your data has been imported.')).toBeVisible();
  await app.restart('journal');
  await expect(app.getText('Before the exam')).toBeVisible();
});

test('the preview says that the lock is not imported', async ({
  app,
  page,
}) => {
  await openBackup(app);
  await chooseFile(app.getButton('Choose a file'), EXPORT_FIXTURE_PATH);
  await expect(page.getByText('journal lock is not imported')).toBeVisible();
});

test('an invalid row is named', async ({ app, page }) => {
  const text = readFileSync(EXPORT_FIXTURE_PATH, 'utf8').replace(
    '"type":"gratitude"',
    '"type":"poem"',
  );
  await openBackup(app);

  await chooseFile(app.getButton('Choose a file'), createTextFile(text));

  await expect(page.getByRole('alert')).toContainText(
    'Journal entries, no. 3 (journalEntries: type)',
  );
});

test('a failed deletion is reported in Settings', async ({ app, page }) => {
  await app.open('settings');
  await app.setControl('storage', { failure: 'writes' });

  await app.getButton('Delete all data').click();
  await app.getButton('Delete everything').click();

  await expect(page.getByText('Not everything could be deleted')).toBeVisible();
});

test('C29: the notice of an unreadable value leads to an export that holds it', async ({
  app,
  page,
}) => {
  await app.open();
  await restartWithUnreadableFavorite({ app, page });

  await app.getButton('Export my data').click();
  await app.getText('Keep a copy').waitFor();
  const { unreadableValues } = JSON.parse(await downloadExport({ app, page }));

  expect(unreadableValues).toMatchObject([{ rawValue: '{"format":1,"da' }]);
});

test('a dismissed notice stays hidden after a restart', async ({
  app,
  page,
}) => {
  const notice = page.getByText('1 saved item could not be read');
  await app.open();
  await restartWithUnreadableFavorite({ app, page });
  await expect(notice).toBeVisible();

  await app.getButton('Dismiss').click();
  await expect(notice).toBeHidden();
  await app.restart();

  await expect(notice).toBeHidden();
});
