const ALL_PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

const prayerLog = [
  { date: '2027-01-04', prayers: ALL_PRAYERS, isExcused: false },
  { date: '2027-01-05', prayers: ['fajr', 'dhuhr'], isExcused: true },
  { date: '2027-01-06', prayers: [], isExcused: true },
  { date: '2027-01-07', prayers: [], isExcused: true },
  { date: '2027-01-12', prayers: ['dhuhr', 'asr', 'isha'], isExcused: false },
  { date: '2027-01-13', prayers: ALL_PRAYERS, isExcused: false },
  { date: '2027-01-14', prayers: ALL_PRAYERS, isExcused: false },
  { date: '2027-01-15', prayers: ['fajr', 'dhuhr'], isExcused: false },
];

export const prayerLogStates = [
  {
    name: 'prayer-log',
    path: 'times',
    scenario: { now: '2027-01-15T16:00+03:00', rows: { prayerLog } },
    async prepare({ app, page, t }) {
      await app.getButton(t('prayer.links.prayerLog')).click();
      await page
        .getByRole('switch', { name: t('prayerLog.excused') })
        .waitFor();
    },
  },
];
