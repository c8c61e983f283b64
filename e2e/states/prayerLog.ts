import { createSampleLogDay } from '../../dev/sampleData/prayerLog';

const ALL_PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

const prayerLog = [
  createSampleLogDay('2027-01-04', ALL_PRAYERS),
  createSampleLogDay('2027-01-05', ['fajr', 'dhuhr'], { isExcused: true }),
  createSampleLogDay('2027-01-06', [], { isExcused: true }),
  createSampleLogDay('2027-01-07', [], { isExcused: true }),
  createSampleLogDay('2027-01-12', ['dhuhr', 'asr', 'isha']),
  createSampleLogDay('2027-01-13', ALL_PRAYERS),
  createSampleLogDay('2027-01-14', ALL_PRAYERS),
  createSampleLogDay('2027-01-15', ['fajr', 'dhuhr']),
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
