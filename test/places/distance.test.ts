import { getDistanceKm } from '../../src/places/distance';

test.each([
  [
    'from the equator to the pole',
    { lat: 0, lng: 29 },
    { lat: 90, lng: 0 },
    10008,
  ],
  [
    'across the antimeridian',
    { lat: 0, lng: 179.5 },
    { lat: 0, lng: -179.5 },
    111,
  ],
  ['between antipodes', { lat: 41, lng: 29 }, { lat: -41, lng: -151 }, 20015],
])('the distance %s', (_, from, to, expectedKm) => {
  expect(Math.round(getDistanceKm(from, to))).toBe(expectedKm);
});
