import fc from 'fast-check';
import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import { findRamadanDates } from '../../src/calendar/hijri';
import { calculatePrayerDay } from '../../src/prayer/calculatePrayerDay';
import { METHODS } from '../../src/prayer/types';
import { isNonFastingDay } from '../../src/ramadan/eid';
import { findRamadanPhase } from '../../src/ramadan/phase';
import { addDays } from '../../src/time/isoDate';
import { DAY_MS, MINUTE_MS } from '../../src/time/units';
import { createConfig } from '../prayer/support';

// The city list's coordinates; the sample city lies 2 km further east.
const istanbul = createConfig(
  { ...SAMPLE_CITIES.istanbul, lat: 41.014, lng: 28.95 },
  'diyanet',
);

function findPhaseAt(timestamp, config = istanbul) {
  return findRamadanPhase(Date.parse(timestamp), config);
}

test.each([
  ['2026-12-28T00:00+03:00', 42],
  ['2027-01-08T12:00+03:00', 31],
  ['2027-02-07T12:00+03:00', 1],
])('at %s, %i days remain', (timestamp, remainingDayCount) => {
  expect(findPhaseAt(timestamp)).toEqual({
    kind: 'upcoming',
    firstDate: '2027-02-08',
    remainingDayCount,
  });
});

test.each([
  '2026-12-27T23:59+03:00',
  '2027-03-12T00:00+03:00',
  '2027-05-20T00:00+03:00',
])('there is no phase at %s', timestamp => {
  expect(findPhaseAt(timestamp)).toBeNull();
});

test.each([
  ['imsak', '2027-02-08T04:00+03:00', '2027-02-08T06:35+03:00'],
  ['iftar', '2027-02-08T12:00+03:00', '2027-02-08T18:36+03:00'],
])(
  "Istanbul's first %s is the time that Diyanet publishes",
  (targetName, timestamp, expected) => {
    expect(findPhaseAt(timestamp)).toMatchObject({
      targetName,
      targetAt: Date.parse(expected),
    });
  },
);

test.each([
  ['2027-02-08T19:35+03:00', true],
  ['2027-02-08T19:36+03:00', false],
])('iftar time lasts one hour: at %s it is %s', (timestamp, expected) => {
  expect(findPhaseAt(timestamp).isIftarTime).toBe(expected);
});

test('between imsak and a later Fajr the target is iftar', () => {
  const config = createConfig('berlin', 'mwl');
  const { fajr } = calculatePrayerDay('2027-02-10', config);

  expect(findRamadanPhase(fajr - 5 * MINUTE_MS, config).targetName).toBe(
    'iftar',
  );
});

test('C15: with the calendar adjusted by -1, 9 March is the last fast', () => {
  const config = createConfig('istanbul', 'diyanet', { adjustmentDays: -1 });

  expect(findPhaseAt('2027-03-09T12:00+03:00', config)).toMatchObject({
    kind: 'active',
    dayNumber: 29,
  });
});

test.each(['2027-05-16T00:00+03:00', '2027-05-19T23:59+03:00'])(
  'Eid al-Adha is greeted at %s',
  timestamp => {
    expect(findPhaseAt(timestamp)).toEqual({
      kind: 'eid',
      name: 'adha',
      eidId: 'adha-1448',
    });
  },
);

test.each([
  [10, 1, true],
  [10, 2, false],
  [12, 9, false],
  [12, 10, true],
  [12, 13, true],
  [12, 14, false],
])('isNonFastingDay for month %i, day %i is %s', (month, day, expected) => {
  expect(isNonFastingDay({ year: 1448, month, day })).toBe(expected);
});

describe('with Maghrib after midnight', () => {
  // Ramadan 1437 lasted from 6 June to 5 July 2016.
  const config = createConfig('reykjavik', 'mwl', {
    adjustments: { maghrib: 30 },
  });

  test("Ramadan has not begun before the eve's Maghrib", () => {
    expect(findPhaseAt('2016-06-06T00:01Z', config).kind).toBe('upcoming');
  });

  test("the previous date's fast continues", () => {
    expect(findPhaseAt('2016-06-22T00:01Z', config)).toMatchObject({
      dayNumber: 16,
      markableDate: '2016-06-21',
      targetAt: calculatePrayerDay('2016-06-21', config).maghrib,
    });
  });

  test.each([
    ['2016-07-06T00:01Z', 'active'],
    ['2016-07-06T00:45Z', 'completed'],
    ['2016-07-06T02:00Z', 'eid'],
  ])(
    'the last iftar precedes the greeting: at %s the phase is %s',
    (timestamp, expected) => {
      expect(findPhaseAt(timestamp, config).kind).toBe(expected);
    },
  );
});

test("a countdown runs exactly from the eve's Maghrib to the last iftar, to a future time", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(SAMPLE_CITIES)),
      fc.constantFrom(...METHODS),
      fc.integer({ min: 2027, max: 2060 }),
      fc.integer({ min: -3 * DAY_MS, max: 33 * DAY_MS }),
      (city, method, year, offsetMs) => {
        const config = createConfig(city, method);
        const dates = findRamadanDates(`${year}-01-01`, config.hijri);
        const start = calculatePrayerDay(addDays(dates[0], -1), config).maghrib;
        const end = calculatePrayerDay(dates.at(-1), config).maghrib;
        const now = start + offsetMs;

        const phase = findRamadanPhase(now, config);

        expect(phase?.kind === 'active').toBe(start <= now && now < end);
        if (phase?.kind === 'active') {
          expect(phase.targetAt).toBeGreaterThan(now);
          expect(phase.targetAt).toBeLessThanOrEqual(end);
        }
      },
    ),
  );
});
