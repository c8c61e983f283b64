import fc from 'fast-check';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { enablePrayers } from '../../dev/sampleData/alerts';
import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import { planAlerts, RENEWAL_ALERT_ID } from '../../src/alerts/plan';
import { alertSettingsDocument } from '../../src/alerts/tables';
import { getDailyMessage } from '../../src/library/dailyMessage';
import { METHODS, PRAYER_NAMES } from '../../src/prayer/types';
import { getZonedDate } from '../../src/time/timeZone';
import { createConfig } from '../prayer/support';

const SIX_BELLS_AND_MESSAGE = {
  prayers: enablePrayers(),
  notifyLeadMin: 10,
  dailyMessageEnabled: true,
};

function createPlan(
  settings,
  {
    city = 'istanbul',
    language = 'en',
    method = 'diyanet',
    now = '2027-01-15T10:00+03:00',
    platform = 'ios',
  } = {},
) {
  const config = createConfig(city, method);
  const date = getZonedDate(Date.parse(now), config.city.timeZone);
  return planAlerts(
    {
      bundle: BUILT_IN_BUNDLE,
      cityDate: date,
      config,
      deviceDate: date,
      deviceTimeZone: config.city.timeZone,
      language,
      locale: { tag: language, uses24HourClock: true },
      settings: { ...alertSettingsDocument.defaultValue, ...settings },
    },
    {
      now: Date.parse(now),
      status: { platform, permission: 'granted', allowsExactAlarms: true },
      pendingAlerts: [],
      triggerTimes: {},
      isTestRequested: false,
    },
  );
}

function omitRenewal(plan) {
  return plan.filter(({ id }) => id !== RENEWAL_ALERT_ID);
}

function listIstanbulDates(plan) {
  return omitRenewal(plan).map(({ at }) => getZonedDate(at, 'Europe/Istanbul'));
}

test('the default settings plan nothing', () => {
  expect(createPlan({})).toEqual([]);
});

test('a bell plans each of the next 7 days', () => {
  const plan = createPlan({ prayers: enablePrayers(['fajr']) });
  expect(listIstanbulDates(plan)).toEqual(
    [16, 17, 18, 19, 20, 21, 22].map(day => `2027-01-${day}`),
  );
});

test("C5: yesterday's Isha is planned after midnight", () => {
  const plan = createPlan(
    { prayers: enablePrayers() },
    { city: 'paris', method: 'mwl', now: '2027-06-02T00:10+02:00' },
  );
  expect(plan.slice(0, 2)).toMatchObject([
    { title: 'Isha at 00:32', at: Date.parse('2027-06-02T00:32+02:00') },
    { title: 'Fajr at 02:42', at: Date.parse('2027-06-02T02:42+02:00') },
  ]);
});

describe.each([
  ['ios', 64],
  ['android', 50],
])('C18: a full plan on %s', (platform, limit) => {
  const plan = createPlan(
    { ...SIX_BELLS_AND_MESSAGE, suhoorLeadMin: 60 },
    { now: '2027-02-10T00:30+03:00', platform },
  );

  test(`has ${limit} alerts`, () => {
    expect(plan).toHaveLength(limit);
  });

  test('ends with a request to open the app', () => {
    expect(plan.at(-1).title).toBe('Open Ferah to keep your alerts');
  });
});

test('C18: a lower limit keeps the earliest alerts', () => {
  const iosPlan = createPlan(SIX_BELLS_AND_MESSAGE);
  const androidPlan = createPlan(SIX_BELLS_AND_MESSAGE, {
    platform: 'android',
  });
  // Three of the 49 alerts since midnight are past.
  expect(omitRenewal(androidPlan)).toEqual(iosPlan.slice(0, 46));
});

test('C19: a trigger time in the past is skipped', () => {
  const [firstAlert] = createPlan(
    { prayers: enablePrayers(), notifyLeadMin: 15 },
    { now: '2027-01-15T13:10+03:00' },
  );
  expect(firstAlert).toMatchObject({
    at: Date.parse('2027-01-15T15:29+03:00'),
    title: 'Coming up: Asr at 15:44',
    body: 'Istanbul',
    path: 'times',
  });
});

test.each([
  ['diyanet', /^Berlin$/],
  ['mwl', /^Berlin · Imsak 03:44$/],
])('with method %s the Fajr body matches %s', (method, expected) => {
  const [fajrAlert] = createPlan(
    { prayers: enablePrayers(['fajr']) },
    { city: 'berlin', method, now: '2027-03-27T01:00+01:00' },
  );
  expect(fajrAlert.body).toMatch(expected);
});

test.each([
  ['2027-02-07', /^Maghrib at/],
  ['2027-02-08', /^Iftar at/],
  ['2027-03-08', /^Iftar at/],
  ['2027-03-09', /^Maghrib at/],
])('the Maghrib title on %s matches %s', (date, expected) => {
  const [maghribAlert] = createPlan(
    { prayers: enablePrayers(['maghrib']) },
    { now: `${date}T12:00+03:00` },
  );
  expect(maghribAlert.title).toMatch(expected);
});

test('sunrise does not use the channel that may play an adhan', () => {
  const [sunriseAlert] = createPlan({ prayers: enablePrayers(['sunrise']) });
  expect(sunriseAlert.channel).toBe('reminder');
});

test('a silent prayer uses the silent channel', () => {
  const prayers = {
    ...enablePrayers(),
    dhuhr: { enabled: true, silent: true },
  };
  expect(createPlan({ prayers }).slice(0, 2)).toMatchObject([
    { channel: 'silent' },
    { channel: 'prayer' },
  ]);
});

test.each([
  ['2027-02-02', ['2027-02-08', '2027-02-09']],
  ['2027-03-06', ['2027-03-07', '2027-03-08']],
])('on %s, suhoor is planned for Ramadan dates only', (date, expected) => {
  const plan = createPlan(
    { suhoorLeadMin: 45 },
    { now: `${date}T12:00+03:00` },
  );
  expect(listIstanbulDates(plan)).toEqual(expected);
});

test('the suhoor lead time counts from imsak, not from Fajr', () => {
  const [suhoorAlert, fajrAlert] = createPlan(
    { prayers: enablePrayers(['fajr']), suhoorLeadMin: 45 },
    { method: 'mwl', now: '2027-02-10T01:00+03:00' },
  );
  expect(fajrAlert.at - suhoorAlert.at).toBe((45 + 10) * 60_000);
});

test('a holy night has one alert, an hour before Maghrib on its eve', () => {
  const options = { now: '2027-03-05T12:00+03:00', language: 'tr' };
  const [maghribAlert] = createPlan(
    { prayers: enablePrayers(['maghrib']) },
    options,
  );
  const plan = createPlan({ holyNightsEnabled: true }, options);
  expect(omitRenewal(plan)).toMatchObject([
    {
      at: maghribAlert.at - 3_600_000,
      title: 'Bu gece: Kadir Gecesi',
      path: 'calendar',
    },
  ]);
});

test("the daily alert has its date's whole verse", () => {
  const [dailyAlert] = createPlan(
    { dailyMessageEnabled: true, dailyMessageTime: '07:35' },
    { language: 'de' },
  );
  const verse = getDailyMessage('2027-01-16', 'de', BUILT_IN_BUNDLE);
  expect(dailyAlert).toMatchObject({
    at: Date.parse('2027-01-16T07:35+03:00'),
    body: expect.stringContaining(verse.translations.de),
  });
});

test('any plan is sorted, unique, in the future and within the limit', () => {
  const settingsArbitrary = fc.record({
    prayers: fc.subarray([...PRAYER_NAMES]).map(enablePrayers),
    notifyLeadMin: fc.constantFrom(0, 15),
    dailyMessageEnabled: fc.boolean(),
    dailyMessageTime: fc.constantFrom('00:00', '02:30', '23:55'),
    holyNightsEnabled: fc.boolean(),
    suhoorLeadMin: fc.constantFrom(null, 120),
  });
  const optionsArbitrary = fc.record({
    city: fc.constantFrom(...Object.keys(SAMPLE_CITIES)),
    method: fc.constantFrom(...METHODS),
    now: fc
      .integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) })
      .map(instant => new Date(instant).toISOString()),
  });
  fc.assert(
    fc.property(settingsArbitrary, optionsArbitrary, (settings, options) => {
      const plan = createPlan(settings, { ...options, platform: 'android' });
      const times = plan.map(({ at }) => at);
      expect(times).toEqual([...times].sort((first, second) => first - second));
      expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
      expect(Math.min(...times)).toBeGreaterThan(Date.parse(options.now));
      expect(plan.length).toBeLessThanOrEqual(50);
    }),
  );
});
