const fastingDays = Object.entries({
  '2027-02-01': 'madeUp',
  '2027-02-08': 'fasted',
  '2027-02-09': 'fasted',
  '2027-02-10': 'toMakeUp',
  '2027-02-11': 'toMakeUp',
  '2027-02-12': 'fasted',
  '2027-02-14': 'fasted',
}).map(([date, status]) => ({
  date,
  status,
  updatedAt: `${date}T18:00:00.000Z`,
}));

async function openFasting({ app, page, t }) {
  await app.getButton(t('prayer.links.fasting')).click();
  await page.getByTestId('make-up-day-count').waitFor();
}

export const ramadanStates = [
  {
    name: 'ramadan-today-iftar',
    scenario: { now: '2027-02-15T18:50+03:00' },
    prepare: ({ page }) => page.getByRole('checkbox').scrollIntoViewIfNeeded(),
  },
  {
    name: 'ramadan-today-suhoor',
    scenario: {
      city: 'newYork',
      now: '2027-02-12T23:00-05:00',
      documents: { prayerSettings: { method: 'isna' } },
    },
  },
  { name: 'ramadan-today-eid', scenario: { now: '2027-03-09T09:00+03:00' } },
  {
    name: 'ramadan-fasting',
    path: 'times',
    scenario: { now: '2027-02-15T12:00+03:00', rows: { fastingDays } },
    prepare: openFasting,
  },
  {
    name: 'ramadan-fasting-voluntary',
    path: 'times',
    async prepare({ app, page, t }) {
      await openFasting({ app, page, t });
      await app.getButton(t('ramadan.markFasted')).click();
      await app.getButton(t('ramadan.removeMark')).waitFor();
      await page
        .getByRole('button', { name: t('ramadan.status.voluntary') })
        .click();
      await page.getByRole('dialog').waitFor();
    },
  },
];
