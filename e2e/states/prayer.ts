const NORTHERN_SUMMER = {
  city: 'reykjavik',
  now: '2027-06-21T14:00Z',
  documents: { prayerSettings: { method: 'mwl' } },
  controls: { device: { uses24HourClock: false } },
};

export const prayerStates = [
  { name: 'times', path: 'times', scenario: { now: '2027-01-15T14:00+03:00' } },
  { name: 'times-estimated', path: 'times', scenario: NORTHERN_SUMMER },
  {
    name: 'times-method-sheet',
    path: 'times',
    scenario: { city: 'berlin', now: '2027-06-21T14:00Z' },
    async prepare({ app, page, t }) {
      await app
        .getButton(t('prayer.times.explainMethod', { method: 'Diyanet' }))
        .click();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'times-month', path: 'times/month' },
  {
    name: 'times-month-estimated',
    path: 'times/month',
    scenario: NORTHERN_SUMMER,
  },
  {
    name: 'times-month-ramadan',
    path: 'times/month',
    async prepare({ page, t }) {
      const name = t('calendar.months.ramadan');
      await page.getByRole('radio', { name }).click();
      await page.getByRole('heading', { name }).waitFor();
    },
  },
  {
    name: 'times-settings',
    path: 'settings',
    scenario: {
      documents: {
        prayerSettings: {
          adjustments: {
            fajr: -30,
            sunrise: 0,
            dhuhr: 0,
            asr: 0,
            maghrib: 2,
            isha: 0,
          },
        },
      },
    },
    async prepare({ page, t }) {
      await page
        .getByRole('button', { name: t('prayer.madhab.title') })
        .click();
      await page.getByRole('radio').first().waitFor();
    },
  },
];
