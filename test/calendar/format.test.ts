import {
  formatHijriDate,
  formatHijriMonthRange,
} from '../../src/calendar/format';
import { getTranslator } from '../../src/i18n/i18n';

test.each([
  ['en', '27 Ramadan 1448'],
  ['tr', '27 Ramazan 1448'],
  ['de', '27. Ramadan 1448'],
])('a Hijri date in %s is formatted as %s', (language, expected) => {
  expect(
    formatHijriDate(getTranslator(language), { year: 1448, month: 9, day: 27 }),
  ).toBe(expected);
});

test.each([
  ['Rajab 1448', { year: 1448, month: 7 }, { year: 1448, month: 7 }],
  ['Rajab – Sha’ban 1448', { year: 1448, month: 7 }, { year: 1448, month: 8 }],
  [
    'Dhu al-Hijjah 1448 – Muharram 1449',
    { year: 1448, month: 12 },
    { year: 1449, month: 1 },
  ],
])('a month range is formatted as %s', (expected, first, last) => {
  expect(formatHijriMonthRange(getTranslator('en'), first, last)).toBe(
    expected,
  );
});
