import { enablePrayers } from '../dev/sampleData/alerts';
import { expect, test } from './support/fixtures';

const SETTINGS_HINT = 'Enable in system settings';
const FAJR_ENABLED = {
  documents: { alertSettings: { prayers: enablePrayers(['fajr']) } },
};

function getFajrBell(page) {
  return page.getByRole('switch', { name: 'Alert for Fajr' });
}

function clickRow(page, name) {
  return page.getByRole('button', { name }).click();
}

async function selectChoice(page, rowName, choiceName) {
  await clickRow(page, rowName);
  await page.getByRole('radio', { name: choiceName }).click();
}

function pollNotifier(app, getValue) {
  return expect.poll(async () => getValue(await app.getControl('notifier')));
}

async function changeSystemSettings(app, changes) {
  await app.setControl('device', { appState: 'background' });
  await app.setControl('notifier', changes);
  await app.setControl('device', { appState: 'active' });
}

test('acceptance check 8: with permission denied, the bell stays off and a hint shows', async ({
  app,
  page,
}) => {
  await app.open('times', { controls: { notifier: { permission: 'denied' } } });
  await getFajrBell(page).click();
  await expect(
    page.getByRole('dialog').getByText(SETTINGS_HINT),
  ).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(getFajrBell(page)).not.toBeChecked();
  await pollNotifier(app, state => state.pending).toEqual([]);
});

test('the first bell requests permission and schedules its alert', async ({
  app,
  page,
}) => {
  await app.open('times', {
    controls: { notifier: { permission: 'undetermined' } },
  });
  await getFajrBell(page).click();
  await expect(getFajrBell(page)).toBeChecked();
  await pollNotifier(app, state => state.pending[0]?.title).toMatch(
    /^Fajr at 06:/,
  );
});

test('a bell follows a permission that is revoked and restored', async ({
  app,
  page,
}) => {
  await app.open('times', FAJR_ENABLED);
  await changeSystemSettings(app, { permission: 'denied' });
  await expect(getFajrBell(page)).not.toBeChecked();
  await expect(app.getButton(SETTINGS_HINT)).toBeVisible();
  await changeSystemSettings(app, { permission: 'granted' });
  await expect(getFajrBell(page)).toBeChecked();
});

test('C20: a hint links to the exact-alarm setting until it is allowed', async ({
  app,
}) => {
  await app.open('times', {
    ...FAJR_ENABLED,
    controls: { notifier: { platform: 'android', allowsExactAlarms: false } },
  });
  await app.getButton('Allow exact alarms').click();
  await pollNotifier(app, state => state.lastOpenedSettings).toBe(
    'exactAlarms',
  );
  await changeSystemSettings(app, { allowsExactAlarms: true });
  await expect(app.getButton('Allow exact alarms')).toBeHidden();
});

test('each setting reaches the schedule', async ({ app, page }) => {
  await app.open('settings', { now: '2027-03-05T02:00+03:00' });
  await clickRow(page, 'Alerts and reminders');
  await selectChoice(page, /^Dhuhr/, 'Silent');
  await selectChoice(page, 'Alert me', '10 min before');
  await selectChoice(page, 'Suhoor alert', '45 min before');
  await page.getByRole('switch', { name: 'Holy nights' }).click();
  await page.getByRole('switch', { name: 'Daily message' }).click();
  await clickRow(page, 'Daily message time');
  await app.getButton('Increase: Hour').click();
  await app.getButton('Decrease: Minute').click();
  await pollNotifier(app, state => state.pending.slice(0, 4)).toMatchObject([
    { title: 'Time for suhoor' },
    { title: 'Today’s message', at: Date.parse('2027-03-05T08:55+03:00') },
    { title: expect.stringMatching(/^Coming up: Dhuhr/), channel: 'silent' },
    { title: expect.stringMatching(/^Tonight/) },
  ]);
});

test('the check screen sends a test alert', async ({ app, page }) => {
  await app.open('settings');
  await clickRow(page, 'Check my alerts');
  await app.getButton('Send a test alert').click();
  await expect(page.getByRole('status')).toContainText('10 seconds');
  await app.setNow('2027-01-15T10:00:10+03:00');
  await pollNotifier(app, state => state.delivered).toMatchObject([
    { title: 'Test alert' },
  ]);
});

test('the tap that starts the app opens its screen', async ({ app, page }) => {
  await app.open('today', { controls: { notifier: { tappedPath: 'times' } } });
  await expect(getFajrBell(page)).toBeVisible();
});

test('a tap in the dev panel opens the alert’s screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open('settings', FAJR_ENABLED);
  await page
    .getByRole('button', { name: /^Fajr at/ })
    .first()
    .click();
  await expect(getFajrBell(page.frameLocator('iframe'))).toBeVisible();
});
