import { expect, test } from './support/fixtures';
import { FIRST_ENTRY, getBodyField, ONE_ENTRY } from './support/journal';

const LOCKED = {
  ...ONE_ENTRY,
  documents: { journalLock: { isEnabled: true } },
};

test('a lock set in Settings hides the entries until a prompt succeeds', async ({
  app,
  page,
}) => {
  await app.open('settings', ONE_ENTRY);
  const lockSwitch = page.getByRole('switch', { name: 'Journal lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await app.setControl('authenticator', { result: 'denied' });
  await app.restart('journal');
  await app.getButton('Unlock').click();
  await expect(page.getByText(FIRST_ENTRY.body)).toHaveCount(0);
  await app.setControl('authenticator', { result: 'authenticated' });
  await app.getButton('Unlock').click();
  await expect(app.getText(FIRST_ENTRY.body)).toBeVisible();
});

test('the lock closes over the editor and keeps the typed text', async ({
  app,
  page,
}) => {
  await app.open('journal/new', LOCKED);
  await app.getButton('Unlock').click();
  await getBodyField(page).fill('Private');
  await app.setControl('device', { appState: 'background' });
  await expect(getBodyField(page)).toHaveCount(0);
  await app.setControl('device', { appState: 'active' });
  await app.getButton('Unlock').click();
  await expect(getBodyField(page)).toHaveValue('Private');
});
