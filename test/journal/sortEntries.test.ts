import fc from 'fast-check';
import { createSampleEntry } from '../../dev/sampleData/journal';
import {
  compareNewestFirst,
  createEntrySorter,
} from '../../src/journal/sortEntries';
import { addDays } from '../../src/time/isoDate';

test('the written date decides the order, so no month appears twice', () => {
  const beforeFlight = createSampleEntry({
    id: 'a',
    date: '2027-02-01',
    createdAt: '2027-01-31T22:00:00.000Z',
  });
  const afterFlight = createSampleEntry({
    id: 'b',
    date: '2027-01-31',
    createdAt: '2027-02-01T07:00:00.000Z',
  });
  expect(createEntrySorter()({ b: afterFlight, a: beforeFlight })).toEqual([
    beforeFlight,
    afterFlight,
  ]);
});

test('any run of saves and deletes gives the order of a full sort', () => {
  const change = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    dayOffset: fc.option(fc.nat(5)),
  });
  fc.assert(
    fc.property(fc.array(fc.array(change)), batches => {
      const sortEntries = createEntrySorter();
      let rows = {};
      for (const batch of batches) {
        rows = { ...rows };
        for (const { id, dayOffset } of batch) {
          if (dayOffset === null) {
            delete rows[id];
          } else {
            rows[id] = createSampleEntry({
              id,
              date: addDays('2027-01-01', dayOffset),
            });
          }
        }
        expect(sortEntries(rows)).toEqual(
          Object.values(rows).sort(compareNewestFirst),
        );
      }
    }),
  );
});
