import { addMonths, isIsoDate, listDatesOfMonth } from '../../src/time/isoDate';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-2-8', false],
  ['2027-02', false],
  ['', false],
])('isIsoDate(%j) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('February of a leap year has 29 dates', () => {
  expect(listDatesOfMonth('2028-02')).toHaveLength(29);
});
