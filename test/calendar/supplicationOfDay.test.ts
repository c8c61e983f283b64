import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { getSupplicationOfDay } from '../../src/calendar/supplicationOfDay';
import { listDates } from '../../src/time/isoDate';
import { createConfig } from './fixtures';

const config = createConfig('diyanet');
const { byEventId, byDayOfYearHijri } = BUILT_IN_BUNDLE.supplicationSchedule;

test('every day of a year has a supplication', () => {
  const missingDates = listDates('2027-01-01', 365).filter(
    date => !getSupplicationOfDay(date, config, BUILT_IN_BUNDLE),
  );
  expect(missingDates).toEqual([]);
});

test.each([
  ['2027-03-05', 'kadir'],
  ['2027-03-06', 'kadir'],
  ['2027-03-09', 'eid-fitr-1'],
])('%s has the supplication of %s', (date, eventId) => {
  expect(getSupplicationOfDay(date, config, BUILT_IN_BUNDLE).id).toBe(
    byEventId[eventId],
  );
});

test('a day without an event has the supplication of its Hijri day', () => {
  const secondOfRamadanIndex = 241;
  expect(getSupplicationOfDay('2027-02-09', config, BUILT_IN_BUNDLE).id).toBe(
    byDayOfYearHijri[secondOfRamadanIndex],
  );
});
