import { toSearchKey } from '../../src/places/searchWords';
import type { Place } from './geoNames';
import { listNameKeys, listSuffixKeys } from './searchKeys';

/** Alternate names are the bulk of GeoNames, so only larger places keep theirs. */
const MIN_POPULATION = { europe: 100_000, world: 500_000 };

/** Countries whose small towns, too, are searched under a second name. */
const ALL_ALIASES_COUNTRIES = 'TR DE AT CH CY GR BG MK XK BA BE SA'.split(' ');

/** Excludes other scripts, airport codes and lower-case machine transliterations. */
const LATIN_PROPER_NAME =
  /^(?=\p{Lu})(?=.*\p{Ll})[\p{Script=Latin} .'’/()-]+$/u;

function keepsAlternateNames(place: Place): boolean {
  const area = place.timeZone.startsWith('Europe/') ? 'europe' : 'world';
  return (
    ALL_ALIASES_COUNTRIES.includes(place.country) ||
    place.featureCode === 'PPLC' ||
    place.population >= MIN_POPULATION[area]
  );
}

/** Returns the lower-ranked keys of `place` that none of `nameKeys` already covers. */
export function listAliasKeys(
  place: Place,
  names: string[],
  nameKeys: string[],
): string[] {
  const alternateNames = keepsAlternateNames(place)
    ? place.alternateNames.filter(name => LATIN_PROPER_NAME.test(name))
    : [];
  const keys = [
    ...new Set([
      ...names.flatMap(listSuffixKeys),
      ...alternateNames.flatMap(name =>
        // The full official name, as in "Marburg an der Lahn".
        name.startsWith(`${place.name} `)
          ? listNameKeys([name])
          : toSearchKey(name),
      ),
    ]),
  ];
  return keys.filter(key => !nameKeys.some(nameKey => nameKey.startsWith(key)));
}
