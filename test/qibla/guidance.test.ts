import fc from 'fast-check';
import { normalizeDegrees } from '../../src/qibla/angles';
import { getGuidance } from '../../src/qibla/guidance';

const TARGET = { bearing: 152, declination: 6 };

function getGuidanceAfter(magneticHeadings, target = TARGET) {
  return magneticHeadings.reduce(
    (previous, magneticHeading) =>
      getGuidance(target, { magneticHeading, accuracyDegrees: 10 }, previous),
    undefined,
  );
}

test.each([
  [146, 0],
  [152, -6],
  [100, 46],
  [350, 156],
])(
  'magnetic heading %d needs a turn of %d by true north',
  (heading, expected) => {
    expect(getGuidanceAfter([heading]).turnDegrees).toBe(expected);
  },
);

test.each([
  [[141], false],
  [[143], true],
  [[143, 141], true],
  [[143, 139], false],
])('after headings %j, isAligned is %s', (headings, expected) => {
  expect(getGuidanceAfter(headings).isAligned).toBe(expected);
});

test('alignment spans north', () => {
  expect(
    getGuidanceAfter([1], { bearing: 359, declination: 0 }).isAligned,
  ).toBe(true);
});

test('the dial takes the short way to every heading', () => {
  const heading = fc.integer({ min: 0, max: 359 });
  fc.assert(
    fc.property(
      fc.array(heading, { minLength: 1 }),
      heading,
      (earlier, latest) => {
        const before = getGuidanceAfter(earlier).heading;
        const after = getGuidanceAfter([...earlier, latest]).heading;
        expect(Math.abs(after - before)).toBeLessThanOrEqual(180);
        expect(normalizeDegrees(after - TARGET.declination)).toBe(latest);
      },
    ),
  );
});

test.each([
  [25, false],
  [26, true],
  [null, false],
])('with accuracy %s, needsCalibration is %s', (accuracyDegrees, expected) => {
  expect(
    getGuidance(TARGET, { magneticHeading: 0, accuracyDegrees })
      .needsCalibration,
  ).toBe(expected);
});
