import { addMinutesToTime } from '../../src/alerts/timeOfDay';

test.each([
  ['08:55', 5, '09:00'],
  ['23:30', 60, '00:30'],
  ['00:00', -5, '23:55'],
])('%s plus %i minutes is %s', (time, minutes, expected) => {
  expect(addMinutesToTime(time, minutes)).toBe(expected);
});
