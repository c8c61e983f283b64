import { expect, test } from './support/fixtures';

async function markDay(page, dateLabel, statusLabel) {
  await page.getByRole('button', { name: dateLabel }).click();
  await page.getByRole('radio', { name: statusLabel }).click();
}

test('before Ramadan, the remaining days on Today lead to its timetable', async ({
  app,
  page,
}) => {
  await app.open('today', { now: '2027-01-08T12:00+03:00' });

  await app.getText('31 days until Ramadan').click();
  await app.getText('Ramadan timetable').click();

  await expect(page.getByRole('radio', { name: 'Ramadan' })).toBeChecked();
});

test('at sunset the supplication shows and the countdown targets imsak', async ({
  app,
  page,
}) => {
  await app.open('today', { now: '2027-02-08T18:34+03:00' });
  await expect(page.getByRole('timer')).toHaveText('00:01:00');

  await app.setNow('2027-02-08T18:35+03:00');

  await expect(page.getByText(/^The thirst has gone/)).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: 'Tomorrow is day 2 of Ramadan Until imsak',
    }),
  ).toBeVisible();
});

test('a fast marked on Today is still marked after a restart', async ({
  app,
  page,
}) => {
  const checkbox = page.getByRole('checkbox', { name: 'Fasted today' });
  await app.open('today', { city: 'berlin', now: '2027-02-10T20:00+01:00' });
  await checkbox.click();
  await expect(checkbox).toBeChecked();

  await app.restart();

  await expect(checkbox).toBeChecked();
});

test('a fast that failed to load on Today shows after a retry', async ({
  app,
  page,
}) => {
  const fastingDays = [
    {
      date: '2027-02-10',
      status: 'fasted',
      updatedAt: '2027-02-10T16:00:00.000Z',
    },
  ];
  await app.open('today', { rows: { fastingDays } });
  await app.restart();
  await app.setControl('storage', { failure: 'reads' });
  await app.setNow('2027-02-10T20:00+03:00');
  await expect(page.getByText(/could not be opened/)).toBeVisible();

  await app.setControl('storage', { failure: 'none' });
  await app.getButton('Try again').click();

  await expect(
    page.getByRole('checkbox', { name: 'Fasted today' }),
  ).toBeChecked();
});

test('a dismissed Eid greeting does not return after a restart', async ({
  app,
}) => {
  const greeting = app.getText('A blessed Eid al-Fitr');
  await app.open('today', { now: '2027-03-09T08:00+03:00' });
  await expect(greeting).toBeVisible();

  await app.getButton('Dismiss the greeting').click();
  await expect(greeting).toBeHidden();
  await app.restart();

  await expect(greeting).toBeHidden();
});

test('days to make up follow the entered number and the marks', async ({
  app,
  page,
}) => {
  const dayCount = page.getByTestId('make-up-day-count');
  await app.open('times', { now: '2027-03-20T12:00+03:00' });
  await app.getButton('Fasting').click();
  await expect(dayCount).toHaveText('0');

  await page.getByLabel('Days from earlier years').fill('10');
  await markDay(page, 'Tuesday, March 2,', 'To make up');
  await expect(dayCount).toHaveText('11');

  await markDay(page, 'Monday, March 15', 'Made up a day');
  await expect(dayCount).toHaveText('10');
});

test('from Asr, one countdown targets iftar', async ({ app, page }) => {
  await app.open('today', { now: '2027-02-08T17:35+03:00' });

  await expect(app.getText('Until iftar')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(['01:00:00']);
});

test('before Asr, the card has its own countdown to iftar', async ({
  app,
  page,
}) => {
  await app.open('today', { now: '2027-02-08T12:35+03:00' });

  await expect(
    page.getByRole('button', { name: 'Day 1 of Ramadan Until iftar' }),
  ).toContainText('06:00:00');
});

for (const [time, expectedText] of [
  ['05:25', 'Suhoor ends at 05:26'],
  ['05:26', 'The fast has begun'],
]) {
  test(`with imsak before Fajr, the sky says "${expectedText}" at ${time}`, async ({
    app,
  }) => {
    await app.open('today', {
      city: 'newYork',
      now: `2027-02-13T${time}-05:00`,
      documents: { prayerSettings: { method: 'isna' } },
    });

    await expect(app.getText('Fajr in')).toBeVisible();
    await expect(app.getText(expectedText)).toBeVisible();
  });
}

for (const [now, expectedName] of [
  ['2027-02-12T21:00+03:00', 'Fasted today (day 5)'],
  ['2027-02-13T04:00+03:00', 'Fasted yesterday (day 5)'],
]) {
  test(`at ${now} the check reads "${expectedName}"`, async ({ app, page }) => {
    await app.open('today', { now });

    await expect(page.getByRole('checkbox')).toHaveAccessibleName(expectedName);
  });
}
