import { roundBearing } from '../../src/qibla/angles';
import { getKaabaDistanceKm, getQiblaBearing } from '../../src/qibla/bearing';
import { getDeclination } from '../../src/qibla/declination';

// The first five are the Adhan project's reference values; the others come
// from the test tables of other open-source qibla calculators.
test.each([
  ['New York', 40.7128, -74.0059, 58.48],
  ['Anchorage', 61.2181, -149.9003, 350.88],
  ['London', 51.5074, -0.1278, 118.99],
  ['Tokyo', 35.6895, 139.6917, 293.02],
  ['Sydney', -33.8688, 151.2093, 277.5],
  ['Istanbul', 41.0082, 28.9784, 151.62],
  ['Berlin', 52.52, 13.405, 136.68],
  ['Jakarta', -6.2088, 106.8456, 295.15],
  ['Cairo', 30.0444, 31.2357, 136.14],
  ['Cape Town', -33.9249, 18.4241, 23.35],
  ['São Paulo', -23.5505, -46.6333, 68.94],
])(
  'the bearing from %s matches the published value',
  (_, lat, lng, expected) => {
    expect(getQiblaBearing({ lat, lng })).toBeCloseTo(expected, 2);
  },
);

test.each([
  ['Cairo', 30.0444, 31.2357, 1287],
  ['Sydney', -33.8688, 151.2093, 13236],
])(
  'the distance from %s matches the published value',
  (_, lat, lng, expected) => {
    expect(getKaabaDistanceKm({ lat, lng })).toBeCloseTo(expected, 0);
  },
);

test('Makkah has no bearing', () => {
  expect(getQiblaBearing({ lat: 21.42, lng: 39.83 })).toBeNull();
});

test('Jeddah is far enough from the Kaaba to have a bearing', () => {
  expect(getQiblaBearing({ lat: 21.49, lng: 39.19 })).not.toBeNull();
});

test('a bearing just west of north rounds to 0, not 360', () => {
  expect(roundBearing(359.6)).toBe(0);
});

// The sea-level rows of NOAA's WMM2025_TEST_VALUES.txt, for 2025.0 and 2027.5.
test.each([
  ['2025-01-01T00:00Z', 80, 0, 1.28],
  ['2025-01-01T00:00Z', 0, 120, -0.16],
  ['2025-01-01T00:00Z', -80, -120, 68.78],
  ['2027-07-02T12:00Z', 80, 0, 2.59],
  ['2027-07-02T12:00Z', 0, 120, -0.24],
  ['2027-07-02T12:00Z', -80, -120, 68.49],
])(
  "the declination on %s at %d, %d matches NOAA's",
  (timestamp, lat, lng, expected) => {
    expect(getDeclination({ lat, lng }, Date.parse(timestamp))).toBe(expected);
  },
);

test("the declination is extrapolated after the model's validity ends", () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  // NOAA gives 1.28° in 2025 and 0.52° a year.
  expect(
    getDeclination({ lat: 80, lng: 0 }, Date.parse('2032-01-01')),
  ).toBeCloseTo(4.92, 0);
  warn.mockRestore();
});
