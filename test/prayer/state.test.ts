import { calendarSettingsDocument } from '../../src/calendar/tables';
import {
  selectPrayerConfig,
  selectPrayerPeriod,
  selectPrayerSettings,
  selectTodayPrayerDay,
} from '../../src/prayer/selectors';
import { setMethod, stepAdjustment } from '../../src/prayer/thunks';
import { selectDocument } from '../../src/storage/selectors';
import { formatCountdown } from '../../src/time/format';
import { startTestApp } from '../support/testApp';
import { formatCityTime } from './support';

const MWL_DOCUMENTS = { prayerSettings: { method: 'mwl' } };

function describeNextTime(app) {
  const { name, date, at } = app.select(selectPrayerPeriod).next;
  const time = formatCityTime(at, app.select(selectPrayerConfig));
  const countdown = formatCountdown(at - app.runtime.services.clock.now());
  return `${name} of ${date} at ${time} in ${countdown}`;
}

describe('C1: Istanbul on a device in Los Angeles', () => {
  const scenario = {
    now: '2027-01-15T02:00Z',
    controls: { device: { timeZone: 'America/Los_Angeles' } },
  };

  test('lists the city’s date', async () => {
    const app = await startTestApp(scenario);

    expect(app.select(selectTodayPrayerDay).date).toBe('2027-01-15');
  });

  test('counts down to the city’s Fajr', async () => {
    const app = await startTestApp(scenario);

    expect(describeNextTime(app)).toBe(
      'fajr of 2027-01-15 at 06:50 in 01:50:00',
    );
  });
});

test.each([
  ['2027-06-02T00:10+02:00', 'isha of 2027-06-01 at 00:32 in 00:22:00'],
  ['2027-06-02T00:32+02:00', 'fajr of 2027-06-02 at 02:42 in 02:10:00'],
])('C5: in Paris at %s, next is %s', async (now, expected) => {
  const app = await startTestApp({
    city: 'paris',
    now,
    documents: MWL_DOCUMENTS,
  });

  expect(describeNextTime(app)).toBe(expected);
});

test.each([
  ['2027-03-27T22:00+01:00', 'fajr of 2027-03-28 at 04:52 in 05:52:00'],
  ['2027-10-30T22:00+02:00', 'fajr of 2027-10-31 at 05:04 in 08:04:00'],
])(
  'C6: before Berlin’s clock change at %s, next is %s',
  async (now, expected) => {
    const app = await startTestApp({
      city: 'berlin',
      now,
      documents: MWL_DOCUMENTS,
    });

    expect(describeNextTime(app)).toBe(expected);
  },
);

test('the period keeps its reference while it lasts', async () => {
  const app = await startTestApp({ now: '2027-01-15T23:00+03:00' });
  const period = app.select(selectPrayerPeriod);

  await app.setNow('2027-01-16T01:00+03:00');

  expect(app.select(selectPrayerPeriod)).toBe(period);
});

test('there is no period without a city', async () => {
  const app = await startTestApp({ city: null });

  expect(app.select(selectPrayerPeriod)).toBeNull();
});

test('a change of method preselects its calendar', async () => {
  const app = await startTestApp();

  await app.dispatch(setMethod('mwl'));

  expect(app.select(selectDocument, calendarSettingsDocument).source).toBe(
    'ummalqura',
  );
});

test('choosing the current method again keeps the user’s calendar', async () => {
  const app = await startTestApp({
    documents: { calendarSettings: { source: 'ummalqura' } },
  });

  await app.dispatch(setMethod('diyanet'));

  expect(app.select(selectDocument, calendarSettingsDocument).source).toBe(
    'ummalqura',
  );
});

test('a change of method keeps a customized calendar', async () => {
  const app = await startTestApp({
    documents: { calendarSettings: { source: 'diyanet', isCustomized: true } },
  });

  await app.dispatch(setMethod('isna'));

  expect(app.select(selectDocument, calendarSettingsDocument).source).toBe(
    'diyanet',
  );
});

test('concurrent steps add up and stop at 30 minutes', async () => {
  const app = await startTestApp();

  await Promise.all(
    Array.from({ length: 35 }, () => app.dispatch(stepAdjustment('isha', -1))),
  );

  expect(app.select(selectPrayerSettings).adjustments.isha).toBe(-30);
});
