import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { calculatePrayerDay } from '../../src/prayer/calculatePrayerDay';
import { findPrayerPeriod } from '../../src/prayer/prayerPeriod';
import { MADHABS, METHODS, PRAYER_NAMES } from '../../src/prayer/types';
import { addDays } from '../../src/time/isoDate';
import { getZonedDate } from '../../src/time/timeZone';
import { DAY_MS, MINUTE_MS } from '../../src/time/units';
import { createConfig } from './support';

const RUN_OPTIONS = { numRuns: 1000 };

/** Etc/GMT names carry the opposite sign of their offset. */
function getNauticalTimeZone(lng) {
  const hours = Math.round(lng / 15);
  return `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

function createDegreesArbitrary(min, max) {
  return fc
    .integer({ min: min * 100, max: max * 100 })
    .map(hundredths => hundredths / 100);
}

const latitudes = fc.oneof(
  createDegreesArbitrary(-90, 90),
  createDegreesArbitrary(44, 90),
  createDegreesArbitrary(-90, -44),
  fc.constantFrom(-90, 90, 66.56, -66.56),
);
const meridians = fc.oneof(
  createDegreesArbitrary(-180, 180).map(lng => ({
    lng,
    timeZone: getNauticalTimeZone(lng),
  })),
  fc.constantFrom(
    { lng: 180, timeZone: 'Pacific/Fiji' },
    { lng: -180, timeZone: 'Pacific/Fiji' },
    { lng: -157.4, timeZone: 'Pacific/Kiritimati' },
    { lng: -176.5, timeZone: 'Pacific/Chatham' },
    { lng: 173.2, timeZone: 'America/Adak' },
    { lng: 76, timeZone: 'Asia/Shanghai' },
    { lng: -8.7, timeZone: 'Europe/Madrid' },
  ),
);
const adjustmentMinutes = fc.oneof(
  fc.integer({ min: -30, max: 30 }),
  fc.constantFrom(-30, 30),
);
const dates = fc
  .noBias(fc.nat(80 * 365))
  .map(dayCount => addDays('2020-01-01', dayCount));
const configs = fc
  .record({
    lat: latitudes,
    meridian: meridians,
    method: fc.constantFrom(...METHODS),
    madhab: fc.constantFrom(...MADHABS),
    adjustments: fc.record(
      Object.fromEntries(PRAYER_NAMES.map(name => [name, adjustmentMinutes])),
    ),
  })
  .map(({ lat, meridian, method, ...options }) =>
    createConfig({ lat, ...meridian, country: '' }, method, options),
  );

function assertForAnyDay(predicate) {
  fc.assert(
    fc.property(dates, configs, (date, config) =>
      predicate(calculatePrayerDay(date, config), config),
    ),
    RUN_OPTIONS,
  );
}

function calculateUnadjustedDay(date, { city, method, madhab }) {
  return calculatePrayerDay(date, createConfig(city, method, { madhab }));
}

test('every time is a whole minute', () => {
  assertForAnyDay(day =>
    ['imsak', ...PRAYER_NAMES].every(name =>
      Number.isInteger(day[name] / MINUTE_MS),
    ),
  );
});

test('the six times rise strictly', () => {
  assertForAnyDay(day =>
    PRAYER_NAMES.slice(1).every(
      (name, index) => day[name] > day[PRAYER_NAMES[index]],
    ),
  );
});

test('Isha precedes the next day’s Fajr', () => {
  assertForAnyDay(
    (day, config) =>
      day.isha < calculatePrayerDay(addDays(day.date, 1), config).fajr,
  );
});

test('Dhuhr falls on the requested date in the city', () => {
  assertForAnyDay(
    (day, { city }) => getZonedDate(day.dhuhr, city.timeZone) === day.date,
  );
});

test('iftar is never earlier than its own adjustment gives', () => {
  assertForAnyDay((day, config) => {
    const { maghrib } = calculateUnadjustedDay(day.date, config);
    return day.maghrib >= maghrib + config.adjustments.maghrib * MINUTE_MS;
  });
});

test('imsak is never later than its own adjustment gives', () => {
  assertForAnyDay((day, config) => {
    const { imsak } = calculateUnadjustedDay(day.date, config);
    return day.imsak <= imsak + config.adjustments.fajr * MINUTE_MS;
  });
});

test('the period contains the current instant', () => {
  fc.assert(
    fc.property(dates, fc.nat(DAY_MS), configs, (date, offsetMs, config) => {
      const now = Date.parse(date) + offsetMs;
      const { previous, next } = findPrayerPeriod(now, config);
      return previous.at <= now && now < next.at;
    }),
    RUN_OPTIONS,
  );
});

// Jest cannot change the zone of its own process, so the inspect tool runs in a child process.
test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'C1: a device in %s gets the same instants',
  deviceTimeZone => {
    const samples = fc.sample(fc.tuple(dates, configs), 300);
    const queries = samples.map(([date, { city, method, madhab }]) =>
      JSON.stringify({ ...city, method, madhab, date }),
    );

    const output = execFileSync(
      'npm',
      ['run', '-s', 'inspect', '--', 'times'],
      {
        input: queries.join('\n'),
        env: { ...process.env, TZ: deviceTimeZone },
        encoding: 'utf8',
      },
    );

    const answers = output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    const expectedDays = samples.map(([date, config]) =>
      calculateUnadjustedDay(date, config),
    );
    expect(
      answers.map(answer => PRAYER_NAMES.map(name => Date.parse(answer[name]))),
    ).toEqual(expectedDays.map(day => PRAYER_NAMES.map(name => day[name])));
  },
);
