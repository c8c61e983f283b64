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
  await expect(
    page.getByRole('button', { name: 'Day 1 of Ramadan Until iftar' }),
  ).toContainText('00:01:00');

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
