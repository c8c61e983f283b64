import fc from 'fast-check';
import { formatClockTime } from '../../src/time/format';
import {
  getZonedDate,
  getZonedInstant,
  isTimeZoneSupported,
} from '../../src/time/timeZone';

const LOCALE = { tag: 'en-GB', uses24HourClock: true };

test('date and time equal ICU in every zone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }),
      (timeZone, instant) => {
        const expected = new Date(instant)
          .toLocaleString('sv', { timeZone })
          .slice(0, 16);
        expect(
          `${getZonedDate(instant, timeZone)} ${formatClockTime(instant, timeZone, LOCALE)}`,
        ).toBe(expected);
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  ['an ordinary time', '2027-03-28', 8 * 60, '2027-03-28T06:00Z'],
  ['a skipped time', '2027-03-28', 150, '2027-03-28T01:30Z'],
  ['a repeated time', '2027-10-31', 150, '2027-10-31T00:30Z'],
])(
  'getZonedInstant resolves %s on the day of a clock change',
  (_, date, minuteOfDay, expected) => {
    expect(getZonedInstant(date, minuteOfDay, 'Europe/Berlin')).toBe(
      Date.parse(expected),
    );
  },
);

test('C37: a system that rejects Europe/Kyiv still shows its times', () => {
  const SystemFormat = Intl.DateTimeFormat;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => {
      if (options.timeZone === 'Europe/Kyiv') {
        throw new RangeError('Incorrect timeZone information provided');
      }
      return new SystemFormat(tag, options);
    });

  expect(
    formatClockTime(Date.parse('2027-01-15T10:00Z'), 'Europe/Kyiv', LOCALE),
  ).toBe('12:00');
  spy.mockRestore();
});

test('an unknown zone is reported as unsupported', () => {
  expect(isTimeZoneSupported('Mars/Olympus')).toBe(false);
});
