import { calculatePrayerDay } from '../../src/prayer/calculatePrayerDay';
import { findRamadanPhase } from '../../src/ramadan/phase';
import { addDays, listDates } from '../../src/time/isoDate';
import { MINUTE_MS } from '../../src/time/units';
import { createConfig } from '../prayer/support';

const FASTS = listDates('2027-02-08', 29).map((date, index) => ({
  date,
  dayNumber: index + 1,
  previousFastDate: index === 0 ? null : addDays(date, -1),
}));

describe.each([
  ['istanbul', 'diyanet', '+03:00'],
  ['berlin', 'diyanet', '+01:00'],
  ['berlin', 'mwl', '+01:00'],
])('Ramadan 1448 in %s with %s', (city, method, utcOffset) => {
  const config = createConfig(city, method);
  const findPhase = now => findRamadanPhase(now, config);
  const getTimes = date => calculatePrayerDay(date, config);
  const getMidnight = date => Date.parse(`${date}T00:00${utcOffset}`);

  test('is upcoming until the sunset of its eve', () => {
    const { maghrib } = getTimes('2027-02-07');

    expect(findPhase(maghrib - MINUTE_MS)).toMatchObject({
      kind: 'upcoming',
      remainingDayCount: 1,
    });
  });

  test.each(FASTS)(
    'the night before day $dayNumber counts down to imsak',
    ({ date, dayNumber, previousFastDate }) => {
      const sunset = getTimes(addDays(date, -1)).maghrib;
      const { imsak } = getTimes(date);

      for (const now of [sunset, getMidnight(date), imsak - MINUTE_MS]) {
        expect(findPhase(now)).toMatchObject({
          dayNumber,
          targetName: 'imsak',
          targetAt: imsak,
          markableDate: previousFastDate,
        });
      }
    },
  );

  test.each(FASTS)(
    'day $dayNumber counts down to iftar',
    ({ date, dayNumber }) => {
      const { imsak, maghrib } = getTimes(date);

      for (const now of [imsak, maghrib - MINUTE_MS]) {
        expect(findPhase(now)).toMatchObject({
          dayNumber,
          targetName: 'iftar',
          targetAt: maghrib,
          markableDate: date,
        });
      }
    },
  );

  test.each(FASTS)(
    'the iftar time of day $dayNumber begins at Maghrib',
    ({ date }) => {
      const { maghrib } = getTimes(date);

      expect(findPhase(maghrib - MINUTE_MS).isIftarTime).toBe(false);
      expect(findPhase(maghrib).isIftarTime).toBe(true);
    },
  );

  test('the sunset of its eve is not an iftar', () => {
    expect(findPhase(getTimes('2027-02-07').maghrib).isIftarTime).toBe(false);
  });

  test('is completed from the last iftar until midnight', () => {
    expect(findPhase(getTimes('2027-03-08').maghrib).kind).toBe('completed');
    expect(findPhase(getMidnight('2027-03-09') - MINUTE_MS).kind).toBe(
      'completed',
    );
  });

  test('Eid lasts from 9 to 11 March', () => {
    const expected = { kind: 'eid', name: 'fitr', eidId: 'fitr-1448' };

    expect(findPhase(getMidnight('2027-03-09'))).toEqual(expected);
    expect(findPhase(getMidnight('2027-03-12') - MINUTE_MS)).toEqual(expected);
  });
});
