import {
  formatCountdown,
  formatDate,
  formatMinuteOfDay,
} from '../../src/time/format';

test.each([
  [5, true, '00:05'],
  [5, false, '12:05\u00A0AM'],
  [720, false, '12:00\u00A0PM'],
  [1086, false, '6:06\u00A0PM'],
])(
  'minute %i with uses24HourClock=%s is %s',
  (minuteOfDay, uses24HourClock, expected) => {
    expect(
      formatMinuteOfDay(minuteOfDay, { tag: 'en-US', uses24HourClock }),
    ).toBe(expected);
  },
);

test.each([
  [6_600_000, '01:50:00'],
  [1, '00:00:01'],
  [-5000, '00:00:00'],
])('a countdown of %i ms is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test('a date stays Gregorian in a region with another default calendar', () => {
  expect(formatDate('2027-02-08', 'long', { tag: 'tr-SA' })).toBe(
    '8 Şubat 2027',
  );
});
