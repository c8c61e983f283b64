import fc from 'fast-check';
import { listWeeksOfMonth } from '../../src/calendar/weeks';
import { listDatesOfMonth, toIsoMonth } from '../../src/time/isoDate';
import { dateArbitrary } from './fixtures';

// Hermes has no Intl.Locale.
const { Locale } = Intl;
beforeAll(() => {
  delete Intl.Locale;
});
afterAll(() => {
  Intl.Locale = Locale;
});

test.each([
  ['tr-TR', 'Monday', '2026-12-28'],
  ['de-DE', 'Monday', '2026-12-28'],
  ['en-GB', 'Monday', '2026-12-28'],
  ['en-US', 'Sunday', '2026-12-27'],
  ['en-EG', 'Saturday', '2026-12-26'],
])('a week in %s starts on %s', (localeTag, _, expected) => {
  expect(listWeeksOfMonth('2027-01', localeTag)[0][0]).toBe(expected);
});

test.each([
  ['2027-02', 4],
  ['2027-05', 6],
])('%s spans %i weeks', (month, expected) => {
  expect(listWeeksOfMonth(month, 'tr-TR')).toHaveLength(expected);
});

test('the weeks contain each date of the month once, in order', () => {
  fc.assert(
    fc.property(dateArbitrary.map(toIsoMonth), month => {
      const dates = listWeeksOfMonth(month, 'en-US').flat();
      expect(dates.filter(date => toIsoMonth(date) === month)).toEqual(
        listDatesOfMonth(month),
      );
    }),
  );
});
