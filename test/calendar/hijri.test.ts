import fc from 'fast-check';
import {
  findRamadanDates,
  fromHijri,
  listHijriMonthDates,
  toHijri,
} from '../../src/calendar/hijri';
import { CALENDAR_SOURCES } from '../../src/calendar/tables';
import { listDates } from '../../src/time/isoDate';
import { configArbitrary, createConfig, dateArbitrary } from './fixtures';

describe.each(CALENDAR_SOURCES)('%s', source => {
  test.each([
    ['2027-02-08', 0, { year: 1448, month: 9, day: 1 }],
    ['2027-02-08', -1, { year: 1448, month: 8, day: 30 }],
    ['2027-02-08', 1, { year: 1448, month: 9, day: 2 }],
    ['2027-03-09', 0, { year: 1448, month: 10, day: 1 }],
    ['2027-03-09', -1, { year: 1448, month: 9, day: 29 }],
  ])('C15: %s adjusted by %i is %j', (date, adjustmentDays, expected) => {
    expect(toHijri(date, createConfig(source, adjustmentDays))).toEqual(
      expected,
    );
  });

  test('every month of 1430 to 1470 has 29 or 30 days', () => {
    const config = createConfig(source);
    const monthLengths = new Set();
    for (let year = 1430; year <= 1470; year += 1) {
      for (let month = 1; month <= 12; month += 1) {
        monthLengths.add(listHijriMonthDates(year, month, config).length);
      }
    }
    expect(monthLengths).toEqual(new Set([29, 30]));
  });
});

test('Umm al-Qura equals ICU on every day of 2024 to 2028', () => {
  const config = createConfig('ummalqura');
  const icuFormatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
    timeZone: 'UTC',
  });
  for (const date of listDates('2024-01-01', 1827)) {
    const [month, day, year] = icuFormatter
      .format(new Date(date))
      .split(/\D+/)
      .map(Number);
    expect(toHijri(date, config)).toEqual({ year, month, day });
  }
});

test.each([
  ['ummalqura', '2026-02-18', 30],
  ['diyanet', '2026-02-19', 29],
])(
  'C17: by %s, Ramadan 1447 starts on %s and has %i days',
  (source, start, dayCount) => {
    expect(findRamadanDates('2026-01-01', createConfig(source))).toEqual(
      listDates(start, dayCount),
    );
  },
);

// Published by Diyanet İşleri Başkanlığı; Umm al-Qura is a day later for each.
test.each([
  ['2031-12-15', { year: 1453, month: 9, day: 1 }],
  ['2033-01-02', { year: 1454, month: 10, day: 1 }],
  ['2033-03-11', { year: 1454, month: 12, day: 10 }],
])('by Diyanet, %s is %j', (date, expected) => {
  expect(toHijri(date, createConfig('diyanet'))).toEqual(expected);
});

test('fromHijri inverts toHijri', () => {
  fc.assert(
    fc.property(dateArbitrary, configArbitrary, (date, config) => {
      expect(fromHijri(toHijri(date, config), config)).toBe(date);
    }),
  );
});

test('every date is listed in its Hijri month', () => {
  fc.assert(
    fc.property(dateArbitrary, configArbitrary, (date, config) => {
      const { year, month, day } = toHijri(date, config);
      expect(listHijriMonthDates(year, month, config)[day - 1]).toBe(date);
    }),
  );
});

test.each([
  ['2027-02-07', '2027-02-08'],
  ['2027-03-08', '2027-02-08'],
  ['2027-03-09', '2028-01-28'],
])('on %s, the current or next Ramadan starts on %s', (date, expected) => {
  expect(findRamadanDates(date, createConfig('diyanet'))[0]).toBe(expected);
});
