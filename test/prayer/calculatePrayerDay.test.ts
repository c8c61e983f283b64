import { calculatePrayerDay } from '../../src/prayer/calculatePrayerDay';
import { PRAYER_NAMES } from '../../src/prayer/types';
import { MINUTE_MS } from '../../src/time/units';
import { calculateClockTimes, createConfig } from './support';

test('C2: Apia, across the date line, gets the times of its own date', () => {
  const day = calculatePrayerDay('2027-01-15', createConfig('apia', 'mwl'));

  expect(day.dhuhr).toBe(Date.parse('2027-01-15T12:37+13:00'));
});

describe.each(['2027-06-21', '2027-12-21', '2027-01-18'])(
  'C3: Tromsø on %s',
  date => {
    const day = calculatePrayerDay(date, createConfig('tromso', 'mwl'));

    test('has strictly rising times', () => {
      PRAYER_NAMES.slice(1).forEach((name, index) => {
        expect(day[name]).toBeGreaterThan(day[PRAYER_NAMES[index]]);
      });
    });

    test('is marked as estimated', () => {
      expect(day.estimates).toHaveProperty('asr');
    });
  },
);

test('C4: a seventh of the night applies when the angles are not reached', () => {
  expect(
    calculateClockTimes('2027-06-21', createConfig('berlin', 'mwl')),
  ).toMatchObject({
    fajr: '03:42',
    isha: '22:35',
    estimates: { fajr: 'seventhOfNight', isha: 'seventhOfNight' },
  });
});

test('C4: nothing is estimated when the angles are reached', () => {
  const { fajr, isha, estimates } = calculateClockTimes(
    '2027-04-20',
    createConfig('berlin', 'mwl'),
  );

  expect([fajr, isha, estimates]).toEqual(['03:40', '22:23', {}]);
});

test('only the prayer whose angle is not reached is estimated', () => {
  const day = calculatePrayerDay('2027-06-21', createConfig('paris', 'mwl'));

  expect(day.estimates).toEqual({ fajr: 'seventhOfNight' });
});

test.each([
  ['2027-02-15', 0, { maghrib: '18:18', isha: '20:18' }],
  ['2027-02-15', 5, { maghrib: '18:18', isha: '20:23' }],
  ['2027-03-15', 0, { maghrib: '18:30', isha: '20:00' }],
])('C7: Umm al-Qura on %s with Isha +%i gives %j', (date, isha, expected) => {
  const config = createConfig('makkah', 'ummalqura', { adjustments: { isha } });

  expect(calculateClockTimes(date, config)).toMatchObject(expected);
});

test.each([
  [0, 120],
  [-1, 90],
])(
  'on 1 Ramadan, a Hijri adjustment of %i gives an Isha interval of %i minutes',
  (adjustmentDays, expected) => {
    const day = calculatePrayerDay(
      '2027-02-08',
      createConfig('makkah', 'ummalqura', { adjustmentDays }),
    );

    expect((day.isha - day.maghrib) / MINUTE_MS).toBe(expected);
  },
);

test('C8: Reykjavík’s Maghrib and Isha fall on the next calendar day', () => {
  expect(
    calculatePrayerDay('2027-06-21', createConfig('reykjavik', 'mwl')),
  ).toMatchObject({
    maghrib: Date.parse('2027-06-22T00:04Z'),
    isha: Date.parse('2027-06-22T00:28Z'),
  });
});

test('C8: when Maghrib and Isha collide, iftar keeps its adjusted time', () => {
  const config = createConfig('reykjavik', 'mwl', {
    adjustments: { maghrib: 30, isha: -30 },
  });

  expect(calculateClockTimes('2027-06-21', config)).toMatchObject({
    maghrib: '00:34',
    isha: '00:35',
  });
});

test('C9: Diyanet’s imsak is the adjusted Fajr', () => {
  const config = createConfig('istanbul', 'diyanet', {
    adjustments: { fajr: -5 },
  });

  expect(calculateClockTimes('2027-01-15', config)).toMatchObject({
    imsak: '06:45',
    fajr: '06:45',
  });
});

test('C9: MWL’s imsak is 10 minutes before the adjusted Fajr', () => {
  const config = createConfig('berlin', 'mwl', { adjustments: { fajr: 5 } });

  expect(calculateClockTimes('2027-03-27', config)).toMatchObject({
    imsak: '03:49',
    fajr: '03:59',
  });
});

test.each([
  ['shafi', '15:44'],
  ['hanafi', '16:23'],
])('C10: Istanbul’s %s Asr is at %s', (madhab, asr) => {
  const config = createConfig('istanbul', 'diyanet', { madhab });

  expect(calculateClockTimes('2027-01-15', config)).toMatchObject({
    asr,
    maghrib: '18:06',
  });
});

test('C11: Amsterdam’s summer follows Diyanet’s own estimate', () => {
  expect(
    calculateClockTimes('2021-06-13', createConfig('amsterdam', 'diyanet')),
  ).toMatchObject({
    fajr: '03:47',
    // The table has 23:24; Diyanet's coordinates differ slightly from ours.
    isha: expect.stringMatching(/^23:2[345]$/),
    estimates: { fajr: 'diyanetSummer', isha: 'diyanetSummer' },
  });
});

test('Diyanet uses a seventh of the night in the far south’s summer', () => {
  const ushuaia = {
    lat: -54.8,
    lng: -68.3,
    timeZone: 'America/Argentina/Ushuaia',
    country: 'AR',
  };
  const day = calculatePrayerDay(
    '2027-12-21',
    createConfig(ushuaia, 'diyanet'),
  );

  expect(day.estimates).toEqual({
    fajr: 'seventhOfNight',
    isha: 'seventhOfNight',
  });
});
