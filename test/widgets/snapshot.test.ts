import fc from 'fast-check';
import { attachPauseMarks } from '../../src/text/attachPauseMarks';
import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import { formatHijriDate } from '../../src/calendar/format';
import { toHijri } from '../../src/calendar/hijri';
import { selectHijriConfig } from '../../src/calendar/selectors';
import { getTranslator } from '../../src/i18n/i18n';
import { LANGUAGES } from '../../src/i18n/language';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import {
  getDailyMessage,
  selectDailyMessage,
} from '../../src/library/dailyMessage';
import { formatCitation } from '../../src/library/formatSource';
import { findPrayerPeriod } from '../../src/prayer/prayerPeriod';
import { selectPrayerConfig } from '../../src/prayer/selectors';
import { METHODS, PRAYER_NAMES } from '../../src/prayer/types';
import { MINUTE_MS } from '../../src/time/units';
import { readSnapshot, readWidgets } from '../support/readWidgets';
import { startTestApp } from '../support/testApp';

const WRITTEN_AT = '2027-01-12T10:00:00+03:00';
const THREE_DAYS_LATER = '2027-01-15T13:19:00+03:00';
const MWL = { prayerSettings: { method: 'mwl' } };

describe('C24: with the app closed since 12 January', () => {
  let app;
  beforeEach(async () => {
    app = await startTestApp({ now: WRITTEN_AT });
  });

  test('Asr is in 2 h 26 min, within a minute', () => {
    const { prayer } = readWidgets(app, THREE_DAYS_LATER);
    const remainingMinutes =
      (prayer.next.at - Date.parse(THREE_DAYS_LATER)) / MINUTE_MS;
    expect(prayer).toMatchObject({ city: 'Istanbul', next: { name: 'Asr' } });
    expect(Math.abs(remainingMinutes - 146)).toBeLessThanOrEqual(1);
  });

  test('the current row is Dhuhr', () => {
    const { prayer } = readWidgets(app, THREE_DAYS_LATER);
    expect(prayer.rows[prayer.currentRowIndex]).toEqual({
      label: 'Dhuhr',
      time: '13:18',
    });
  });

  test("the verse is that day's", () => {
    const expected = getDailyMessage('2027-01-15', 'en', BUILT_IN_BUNDLE);
    expect(readWidgets(app, THREE_DAYS_LATER).verse).toMatchObject({
      arabic: attachPauseMarks(expected.arabic),
      text: expected.translations.en,
    });
  });

  test("imsak and iftar are that day's", () => {
    expect(readWidgets(app, THREE_DAYS_LATER).fasting).toMatchObject({
      next: { name: 'Iftar', time: 'at 18:06' },
      summary: 'Imsak 06:50\nIftar 18:06',
    });
  });

  test('the last minute of day 30 has entries', () => {
    expect(
      Object.values(readWidgets(app, '2027-02-10T23:59:00+03:00')),
    ).not.toContain(undefined);
  });

  test('after 30 days only the request to open the app remains', () => {
    expect(readWidgets(app, '2027-02-11T00:00:00+03:00')).toEqual({
      fallbackMessage: 'Open Ferah to update this widget.',
    });
  });
});

test("C26: the verse changes at the device's midnight, as on Today", async () => {
  const app = await startTestApp({
    now: '2027-01-15T23:59:00-08:00',
    controls: { device: { timeZone: 'America/Los_Angeles' } },
  });
  const midnight = '2027-01-16T00:00:00-08:00';
  const widgetTexts = [
    readWidgets(app).verse.text,
    readWidgets(app, midnight).verse.text,
  ];
  const messageBefore = app.select(selectDailyMessage);
  await app.setNow(midnight);
  const messageAfter = app.select(selectDailyMessage);
  expect(messageAfter).not.toBe(messageBefore);
  expect(widgetTexts).toEqual([
    messageBefore.translations.en,
    messageAfter.translations.en,
  ]);
});

test("from iftar on, the Fasting widget shows the next day's fast", async () => {
  const app = await startTestApp();
  const { fasting } = readWidgets(app, '2027-01-15T18:06:00+03:00');
  expect(fasting.next.name).toBe('Imsak');
  expect(fasting.date).toMatch(/^Saturday/);
  expect(fasting.upcomingRows.map(row => row.label)).toEqual([
    'Sunday',
    'Monday',
    'Tuesday',
    'Wednesday',
  ]);
});

test('C9: the Fasting widget counts down to imsak, not to Fajr', async () => {
  const app = await startTestApp({
    city: 'berlin',
    now: '2027-03-27T01:00:00+01:00',
    documents: MWL,
  });
  const { prayer, fasting } = readWidgets(app);
  expect([fasting.next.time, prayer.next.time]).toEqual([
    'at 03:44',
    'at 03:54',
  ]);
});

test("C5: after midnight the next time can be the previous day's Isha", async () => {
  const app = await startTestApp({
    city: 'paris',
    now: '2027-06-02T00:10:00+02:00',
    documents: MWL,
  });
  expect(readWidgets(app).prayer.next).toMatchObject({
    name: 'Isha',
    time: 'at 00:32',
  });
});

test('C4: estimated times are marked', async () => {
  const app = await startTestApp({
    city: 'berlin',
    now: '2027-06-21T12:00:00+02:00',
    documents: MWL,
  });
  const { prayer, fasting } = readWidgets(app);
  expect([prayer.city, fasting.city]).toEqual([
    'Berlin · estimated',
    'Berlin · estimated',
  ]);
});

test.each(LANGUAGES)(
  'the citation and the Hijri date read as in the app (%s)',
  async language => {
    const app = await startTestApp({ language });
    const { verse, prayer } = readWidgets(app, '2027-02-09T12:00:00+03:00');
    const { source } = getDailyMessage('2027-02-09', language, BUILT_IN_BUNDLE);
    const hijriDate = toHijri('2027-02-09', app.select(selectHijriConfig));
    expect(verse.source).toBe(
      formatCitation(source, language, BUILT_IN_BUNDLE),
    );
    expect(prayer.date).toBe(
      formatHijriDate(getTranslator(language), hijriDate),
    );
  },
);

describe('for any city, date and settings', () => {
  const scenarios = fc.record({
    city: fc.constantFrom(...Object.keys(SAMPLE_CITIES)),
    now: fc
      .noBias(fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) }))
      .map(instant => new Date(instant).toISOString()),
    documents: fc.record({
      prayerSettings: fc.record({
        method: fc.constantFrom(...METHODS),
        adjustments: fc.record(
          Object.fromEntries(
            PRAYER_NAMES.map(name => [name, fc.integer({ min: -30, max: 30 })]),
          ),
        ),
      }),
    }),
  });

  function assertProperty(assertApp) {
    const property = fc.asyncProperty(scenarios, async scenario =>
      assertApp(await startTestApp(scenario)),
    );
    return fc.assert(property, { numRuns: 30 });
  }

  test('entries are contiguous and end no later than their target', () =>
    assertProperty(app => {
      const { prayer, fasting } = readSnapshot(app);
      for (const { entries } of [prayer, fasting]) {
        expect(entries.slice(1).map(entry => entry.start)).toEqual(
          entries.slice(0, -1).map(entry => entry.end),
        );
        expect(
          entries.filter(
            ({ start, end, next }) => start >= end || end > next.at,
          ),
        ).toEqual([]);
      }
    }));

  test("the Prayer Time widget agrees with Today's countdown and sky", () =>
    assertProperty(app => {
      const config = app.select(selectPrayerConfig);
      const { entries } = readSnapshot(app).prayer;
      const periods = entries.map(entry =>
        findPrayerPeriod(entry.start, config),
      );
      expect(entries.map(({ sky, next }) => [sky, next.at])).toEqual(
        periods.map(({ previous, next }) => [previous.name, next.at]),
      );
    }));
});
