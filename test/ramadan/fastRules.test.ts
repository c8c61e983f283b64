import { createHijriConfig } from '../../src/calendar/hijri';
import {
  countDaysToMakeUp,
  listStatusOptions,
  parseOwedDayCount,
} from '../../src/ramadan/fastRules';
import { addDays } from '../../src/time/isoDate';

const config = createHijriConfig(
  { source: 'ummalqura', adjustmentDays: 0 },
  [],
);

function createDays(statuses) {
  return statuses.map((status, index) => ({
    date: addDays('2027-01-01', index),
    status,
  }));
}

describe('countDaysToMakeUp', () => {
  test.each([
    ['unmarked days are not owed', ['fasted', 'unmarked'], 0, 0],
    [
      'marked days add to those of earlier years',
      ['toMakeUp', 'toMakeUp'],
      10,
      12,
    ],
    [
      'a made-up day offsets a marked day',
      ['toMakeUp', 'toMakeUp', 'madeUp'],
      0,
      1,
    ],
    ['a made-up day offsets a day of earlier years', ['madeUp'], 10, 9],
    ['a voluntary fast offsets nothing', ['toMakeUp', 'fasted'], 0, 1],
    ['a made-up day does not offset a later day', ['madeUp', 'toMakeUp'], 0, 1],
    ['the count is never negative', ['madeUp', 'madeUp'], 1, 0],
  ])('%s', (_, statuses, owedDayCount, expected) => {
    expect(countDaysToMakeUp(createDays(statuses), owedDayCount)).toBe(
      expected,
    );
  });

  test('days count in date order, not in input order', () => {
    const days = createDays(['toMakeUp', 'madeUp']).reverse();

    expect(countDaysToMakeUp(days, 0)).toBe(0);
  });
});

describe('listStatusOptions', () => {
  test('omits madeUp in Ramadan', () => {
    expect(listStatusOptions('2027-02-08', 'unmarked', config)).toEqual([
      'fasted',
      'toMakeUp',
      'unmarked',
    ]);
  });

  test('includes madeUp outside Ramadan', () => {
    expect(listStatusOptions('2027-02-07', 'unmarked', config)).toContain(
      'madeUp',
    );
  });

  test('includes a stored madeUp in Ramadan', () => {
    expect(listStatusOptions('2027-02-08', 'madeUp', config)).toContain(
      'madeUp',
    );
  });
});

test.each([
  ['12', 12],
  [' 12 ', 12],
  ['007', 7],
  ['', 0],
  ['9999', 9999],
  ['10000', null],
  ['-1', null],
  ['1,5', null],
  ['1e2', null],
])('parseOwedDayCount(%j) returns %s', (text, expected) => {
  expect(parseOwedDayCount(text)).toBe(expected);
});
