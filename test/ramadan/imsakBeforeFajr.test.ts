import { selectImsakBeforeFajr } from '../../src/ramadan/selectors';
import { startTestApp } from '../support/testApp';

const IMSAK = Date.parse('2027-02-13T05:26-05:00');

test.each([
  ['is set after Isha', 'isna', '2027-02-12T21:00', IMSAK],
  ['is set in the minute before Fajr', 'isna', '2027-02-13T05:35', IMSAK],
  ['is null from Fajr', 'isna', '2027-02-13T05:36', null],
  ['is null if imsak equals Fajr', 'diyanet', '2027-02-12T21:00', null],
  ['is null on the night before Eid', 'isna', '2027-03-08T21:00', null],
])('the imsak before Fajr %s', async (_, method, localTime, expected) => {
  const app = await startTestApp({
    city: 'newYork',
    now: `${localTime}-05:00`,
    documents: { prayerSettings: { method } },
  });

  expect(app.select(selectImsakBeforeFajr)).toBe(expected);
});
