import { createSampleLogDay } from '../dev/sampleData/prayerLog';
import { expect, test } from './support/fixtures';

test('a prayer can be checked once its time has begun', async ({
  app,
  page,
}) => {
  const checkbox = page.getByRole('checkbox', { name: 'Fajr prayed' });
  await app.open('times', { now: '2027-01-15T06:49+03:00' });
  await expect(checkbox).toBeDisabled();

  await app.setNow('2027-01-15T06:50+03:00');
  await checkbox.click();

  await expect(checkbox).toBeChecked();
});

test("a past day's check on Times shows in the month view after a restart", async ({
  app,
  page,
}) => {
  await app.open('times');
  await app.getButton('Previous day').click();
  await page.getByRole('checkbox', { name: 'Isha prayed' }).click();
  await app.waitUntilIdle();

  await app.restart('times');
  await app.getButton('Prayer log').click();
  await page.getByRole('radio', { name: 'January 14, 1 prayer' }).click();

  await expect(
    page.getByRole('checkbox', { name: 'Isha', exact: true }),
  ).toBeChecked();
});

test('a day of an earlier month can be excused', async ({ app, page }) => {
  await app.open('times');
  await app.getButton('Prayer log').click();
  await app.getButton('Previous month').click();

  await page.getByRole('switch', { name: 'Excused day' }).click();

  await expect(
    page.getByRole('radio', { name: 'December 1, Excused day' }),
  ).toBeVisible();
});

test.describe('after a failed read on Times', () => {
  const FAILURE_MESSAGE = /prayers for this day could not be opened/;

  test.beforeEach(async ({ app, page }) => {
    await app.open('today', {
      rows: { prayerLog: [createSampleLogDay('2027-01-15', ['fajr'])] },
    });
    await app.restart();
    await app.setControl('storage', { failure: 'reads' });
    await app.openTab('Times');
    await page.getByText(FAILURE_MESSAGE).waitFor();
    await app.setControl('storage', { failure: 'none' });
  });

  test('a retry shows the stored check', async ({ app, page }) => {
    await app.getButton('Try again').click();

    await expect(
      page.getByRole('checkbox', { name: 'Fajr prayed' }),
    ).toBeChecked();
  });

  test('the notice is removed once the month view has loaded the day', async ({
    app,
    page,
  }) => {
    await app.getButton('Prayer log').click();
    await app.getButton('Back').click();

    await expect(page.getByText(FAILURE_MESSAGE)).toHaveCount(0);
  });
});

test('a month that failed to load shows after a retry', async ({
  app,
  page,
}) => {
  await app.open('times', {
    rows: {
      prayerLog: [createSampleLogDay('2027-01-05', ['fajr', 'asr'])],
    },
  });
  await app.restart('times');
  await app.setControl('storage', { failure: 'reads' });
  await app.getButton('Prayer log').click();
  await expect(page.getByText(/could not be opened/)).toBeVisible();

  await app.setControl('storage', { failure: 'none' });
  await app.getButton('Try again').click();

  await expect(
    page.getByRole('radio', { name: 'January 5, 2 prayers' }),
  ).toBeVisible();
});
