import { findPointsWithin } from '../../src/places/distance';
import {
  findTimeZone,
  TIME_ZONE_RADIUS_KM,
} from '../../src/places/findTimeZone';
import { getUtcOffsetMs } from '../../src/time/timeZone';
import type { Place } from './geoNames';

/** Winter, summer, and the weeks in which daylight saving rules differ. */
const SAMPLE_INSTANTS = ['01-15', '03-20', '04-10', '07-15'].map(day =>
  Date.parse(`2027-${day}`),
);

const CELL_OFFSETS = [-1, 0, 1];

function getCellKey(lat: number, lng: number): string {
  return `${Math.floor(lat)}:${Math.floor(lng)}`;
}

function haveSameOffsets(firstZone: string, secondZone: string): boolean {
  return SAMPLE_INSTANTS.every(
    instant =>
      getUtcOffsetMs(instant, firstZone) ===
      getUtcOffsetMs(instant, secondZone),
  );
}

/**
 * Returns the `unlistedPlaces` that must be listed too, because a GPS fix there
 * would otherwise get the UTC offset from across a border.
 */
export function findBorderTowns(
  listedPlaces: Place[],
  unlistedPlaces: Place[],
): Place[] {
  const placesByCell = new Map<string, Place[]>();
  const borderTowns = new Set<Place>();

  function addToGrid(place: Place): void {
    const cellKey = getCellKey(place.lat, place.lng);
    placesByCell.set(cellKey, [...(placesByCell.get(cellKey) ?? []), place]);
  }

  function hasWrongOffset(place: Place): boolean {
    const cells = CELL_OFFSETS.flatMap(latOffset =>
      CELL_OFFSETS.map(
        lngOffset =>
          placesByCell.get(
            getCellKey(place.lat + latOffset, place.lng + lngOffset),
          ) ?? [],
      ),
    );
    const neighbors = ([] as Place[]).concat(...cells);
    const [nearest] = findPointsWithin(neighbors, place, TIME_ZONE_RADIUS_KM);
    return !haveSameOffsets(
      findTimeZone(place, nearest?.point),
      place.timeZone,
    );
  }

  listedPlaces.forEach(addToGrid);
  // An added town can become the nearest one for a place across the border.
  let previousCount;
  do {
    previousCount = borderTowns.size;
    for (const place of unlistedPlaces) {
      if (!borderTowns.has(place) && hasWrongOffset(place)) {
        borderTowns.add(place);
        addToGrid(place);
      }
    }
  } while (borderTowns.size > previousCount);
  return [...borderTowns];
}
