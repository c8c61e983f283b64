import { mkdirSync, writeFileSync } from 'node:fs';
import { DATA_FILE_PATHS } from '../../dev/node/dataFiles';
import path from 'node:path';
import { findBorderTowns } from './borderTowns';
import { formatCityFile } from './formatCityFile';
import { isCapital, readPlaces, type Place } from './geoNames';
import { matchCityTranslations } from './translations';
import { addTurkishDistricts } from './turkishDistricts';

const DEFAULT_MIN_POPULATION = 15_000;
const MIN_POPULATION_BY_COUNTRY: Partial<Record<string, number>> = {
  TR: 0,
  // Below 5,000, because some of GeoNames' figures are years old.
  DE: 4000,
  AT: 3000,
  CH: 3000,
};

const sourcePlaces = readPlaces();
const places = [
  ...addTurkishDistricts(sourcePlaces.filter(place => place.country === 'TR')),
  ...sourcePlaces.filter(place => place.country !== 'TR'),
];
const translations = matchCityTranslations(places);

function isListed(place: Place): boolean {
  const minPopulation =
    MIN_POPULATION_BY_COUNTRY[place.country] ?? DEFAULT_MIN_POPULATION;
  return (
    place.population >= minPopulation ||
    isCapital(place) ||
    translations.has(place)
  );
}

const listedPlaces = places.filter(isListed);
const borderTowns = findBorderTowns(
  listedPlaces,
  places.filter(place => !isListed(place)),
);
const fileText = formatCityFile(
  [...listedPlaces, ...borderTowns],
  translations,
);

mkdirSync(path.dirname(DATA_FILE_PATHS['cities.tsv']), { recursive: true });
writeFileSync(DATA_FILE_PATHS['cities.tsv'], fileText);
console.log(
  `Wrote ${listedPlaces.length} cities and ${borderTowns.length} border towns (${Buffer.byteLength(fileText)} bytes)`,
);
