import { expect, test } from './support/fixtures';

const BEFORE_MIDNIGHT = '2027-02-28T23:59+03:00';
const AFTER_MIDNIGHT = '2027-03-01T00:01+03:00';

for (const [path, buttonName] of [
  ['times', 'Fasting'],
  ['times', 'Month table'],
  ['journal', 'Looking back'],
]) {
  test(`${buttonName} follows midnight into the next month`, async ({
    app,
  }) => {
    await app.open(path, { now: BEFORE_MIDNIGHT });
    await app.getButton(buttonName).click();
    await expect(app.getText('February 2027')).toBeVisible();

    await app.setNow(AFTER_MIDNIGHT);

    await expect(app.getText('March 2027')).toBeVisible();
  });
}

test('the prayer log stays on the previous date until Fajr', async ({
  app,
  page,
}) => {
  const selectedDay = page.getByRole('radio', { checked: true });
  await app.open('times', { now: AFTER_MIDNIGHT });
  await app.getButton('Prayer log').click();
  await expect(selectedDay).toHaveAccessibleName(/February 28/);

  await app.setNow('2027-03-01T06:30+03:00');

  await expect(selectedDay).toHaveAccessibleName(/March 1,/);
});
