import type { Coordinates } from '../services/geoService';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

function getHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    getHaversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the `points` within `radiusKm` of `center`, nearest first. */
export function findPointsWithin<Point extends Coordinates>(
  points: readonly Point[],
  center: Coordinates,
  radiusKm: number,
): { point: Point; distanceKm: number }[] {
  const maxLatitudeDifference = radiusKm / KM_PER_LATITUDE_DEGREE;
  return points
    .filter(point => Math.abs(point.lat - center.lat) <= maxLatitudeDifference)
    .map(point => ({ point, distanceKm: getDistanceKm(center, point) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
