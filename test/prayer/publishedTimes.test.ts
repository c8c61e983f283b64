// Expected times: T.C. Diyanet İşleri Başkanlığı and the Umm al-Qura calendar.
// Coordinates: GeoNames (CC BY 4.0).
import { PRAYER_NAMES } from '../../src/prayer/types';
import { calculateClockTimes, createConfig } from './support';

const LOCATIONS = {
  Berlin: [52.52437, 13.41053, 'Europe/Berlin', 'DE'],
  Istanbul: [41.01384, 28.94966, 'Europe/Istanbul', 'TR'],
  Makkah: [21.427009, 39.828685, 'Asia/Riyadh', 'SA'],
  Munich: [48.13743, 11.57549, 'Europe/Berlin', 'DE'],
  'New York': [40.71427, -74.00597, 'America/New_York', 'US'],
  Oslo: [59.91273, 10.74609, 'Europe/Oslo', 'NO'],
  Rome: [41.89193, 12.51133, 'Europe/Rome', 'IT'],
  Sydney: [-33.86785, 151.20732, 'Australia/Sydney', 'AU'],
  Tromsø: [69.6489, 18.95508, 'Europe/Oslo', 'NO'],
};

function listClockTimes(location, method, date) {
  const [lat, lng, timeZone, country] = LOCATIONS[location];
  const times = calculateClockTimes(
    date,
    createConfig({ lat, lng, timeZone, country }, method),
  );
  return PRAYER_NAMES.map(name => times[name]);
}

function toMinuteOfDay(clockTime) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return hour * 60 + minute;
}

test.each([
  ['Istanbul', '2027-02-08', '06:35 08:01 13:23 16:09 18:36 19:57'],
  ['Istanbul', '2026-07-15', '03:44 05:38 13:15 17:13 20:43 22:28'],
  ['Berlin', '2027-06-21', '03:15 04:36 13:13 17:37 21:40 22:52'],
  ['Munich', '2027-05-16', '03:41 05:27 13:15 17:21 20:53 22:36'],
  ['Oslo', '2026-06-21', '02:50 03:54 13:24 18:04 22:51 23:47'],
  ['Tromsø', '2026-06-21', '02:19 03:21 12:51 18:02 22:21 23:16'],
  ['Rome', '2026-12-21', '05:53 07:27 12:13 14:28 16:49 18:11'],
  ['Sydney', '2026-12-21', '03:56 05:34 12:58 16:42 20:12 21:43'],
])('%s on %s equals Diyanet’s table', (location, date, expected) => {
  expect(listClockTimes(location, 'diyanet', date).join(' ')).toBe(expected);
});

test.each([
  ['Berlin', '2026-08-10', 'diyanet', '03:41 05:33 13:17 17:21 20:51 22:32'],
  ['New York', '2026-06-21', 'diyanet', '03:19 05:18 13:03 17:02 20:38 22:19'],
  ['Tromsø', '2026-12-21', 'diyanet', '06:28 09:17 11:47 11:47 14:17 16:31'],
  ['Makkah', '2016-01-05', 'ummalqura', '05:39 06:59 12:26 15:32 17:53 19:23'],
  ['Makkah', '2016-03-05', 'ummalqura', '05:22 06:37 12:33 15:55 18:27 19:57'],
])(
  '%s on %s is within a minute of the %s table',
  (location, date, method, expected) => {
    const expectedMinutes = expected.split(' ').map(toMinuteOfDay);
    const differences = listClockTimes(location, method, date).map(
      (time, index) => Math.abs(toMinuteOfDay(time) - expectedMinutes[index]),
    );

    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  },
);
