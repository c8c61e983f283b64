import { getTranslator } from '../i18n/i18n';
import type { City, Coordinates, NearbyCity } from '../services/geoService';
import type { LocationFix } from '../services/locationService';
import { getCityName, mapLanguages } from './cityName';

/** Towns within this distance can name a fix and give it their country. */
export const NEARBY_RADIUS_KM = 100;

/** Solar time differs by about half a minute over this distance. */
const SNAP_RADIUS_KM = 10;

/** Dense on purpose: a core that is too large would cover neighboring towns. */
const CORE_INHABITANTS_PER_KM2 = 12_000;

function isWithinCore({ distanceKm, population }: NearbyCity): boolean {
  return Math.PI * distanceKm ** 2 <= population / CORE_INHABITANTS_PER_KM2;
}

/** Prefers a city to its quarters: a fix in Kreuzberg gives Berlin. */
function findTownAtFix(
  fix: LocationFix,
  nearbyCities: NearbyCity[],
): City | undefined {
  const candidates = nearbyCities.filter(
    ({ city, distanceKm }) =>
      distanceKm <= Math.max(SNAP_RADIUS_KM, fix.accuracyKm) &&
      city.timeZone === nearbyCities[0].city.timeZone,
  );
  const [largestEnclosing] = candidates
    .filter(isWithinCore)
    .sort((first, second) => second.population - first.population);
  return (largestEnclosing ?? candidates[0])?.city;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

function createUnlistedCity(
  position: Coordinates,
  nearestCity: City | undefined,
): Omit<City, 'timeZone'> {
  const lat = roundDegrees(position.lat);
  const lng = roundDegrees(position.lng);
  const names = mapLanguages(language =>
    nearestCity
      ? getTranslator(language)('places.nearCity', {
          city: getCityName(nearestCity, language),
        })
      : `${lat.toFixed(2)}°, ${lng.toFixed(2)}°`,
  );
  return {
    id: `gps:${lat}:${lng}`,
    name: names.en,
    names,
    areaLabels: nearestCity?.areaLabels,
    country: nearestCity?.country ?? '',
    lat,
    lng,
    source: 'gps',
  };
}

/**
 * Returns the listed town at `fix`, or else a city with the fix's coordinates.
 * `nearbyCities` are those within `NEARBY_RADIUS_KM`, nearest first.
 */
export function resolveFix(
  fix: LocationFix,
  nearbyCities: NearbyCity[],
): Omit<City, 'timeZone'> {
  const town = findTownAtFix(fix, nearbyCities);
  return town
    ? { ...town, source: 'gps' }
    : createUnlistedCity(fix, nearbyCities[0]?.city);
}
