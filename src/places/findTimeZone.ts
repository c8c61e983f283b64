import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '../services/geoService';

/** Within this distance, a listed town's zone is more reliable than the zone map. */
export const TIME_ZONE_RADIUS_KM = 25;

/**
 * `nearestTown` is the nearest one within `TIME_ZONE_RADIUS_KM`, if any. The
 * map is coarse at borders: it puts Ayvalık in Greece and Hopa in Georgia.
 */
export function findTimeZone(
  { lat, lng }: Coordinates,
  nearestTown: { timeZone: string } | undefined,
): string {
  return nearestTown?.timeZone ?? lookUpTimeZone(lat, lng);
}
