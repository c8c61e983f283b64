import { getYearlySavingPercent } from '../../src/premium/prices';

test.each([
  [2.99, 19.99, 44],
  [10, 60, 50],
  [10, 96, 20],
  [10, 60.5, 49],
  [10, 120, 0],
  [10, 130, 0],
])('monthly %d and yearly %d save %i percent', (monthly, yearly, expected) => {
  expect(
    getYearlySavingPercent({
      monthly: { amount: monthly },
      yearly: { amount: yearly },
    }),
  ).toBe(expected);
});
