import type { Language } from '../i18n/language';
import type { City } from '../services/geoService';
import type { CityIndex } from './cityIndex';
import { toCity, type CityRecord } from './cityRecord';
import { matchQuery } from './matchQuery';

const MAX_RESULT_COUNT = 12;

// Scores add to log10 of the population: 1 equals ten times the inhabitants.
const NAME_SCORES = { exact: 3, prefix: 0 };
const ALIAS_SCORES = { exact: 0, prefix: -2.5 };
const AREA_FILTER_SCORE = -2.5;
const SAME_DIACRITICS_SCORE = 2;
const COUNTRY_SCORES: Record<Language, Partial<Record<string, number>>> = {
  tr: { TR: 1, DE: 0.5, AT: 0.5, CH: 0.5 },
  en: { TR: 0.3, DE: 0.3, GB: 0.4, US: 0.3, CA: 0.3, AU: 0.3 },
  de: { TR: 0.5, DE: 1, AT: 1, CH: 1 },
};

interface Result {
  record: CityRecord;
  score: number;
}

/** Keeps `results` sorted and bounded, which is faster than sorting every match. */
function insertResult(
  results: Result[],
  record: CityRecord,
  score: number,
): void {
  if (score <= (results[MAX_RESULT_COUNT - 1]?.score ?? -Infinity)) {
    return;
  }
  const existingResult = results.find(result => result.record === record);
  if (existingResult) {
    existingResult.score = Math.max(existingResult.score, score);
  } else {
    results.push({ record, score });
  }
  results.sort((first, second) => second.score - first.score);
  results.splice(MAX_RESULT_COUNT);
}

/** Removes letter case, including the Turkish dot of "i", and keeps other diacritics. */
function foldCase(text: string): string {
  return text.normalize('NFC').replace(/[İı]/g, 'i').toLowerCase().trim();
}

export function searchCityIndex(
  index: CityIndex,
  query: string,
  language: Language,
): City[] {
  const foldedQuery = foldCase(query);
  const hasDiacritics = foldedQuery !== foldedQuery.normalize('NFD');
  const countryScores = COUNTRY_SCORES[language];
  const results: Result[] = [];
  for (const { nameKey, hasAreaFilter, entries } of matchQuery(index, query)) {
    for (const { key, isAlias, record } of entries) {
      const isExact = key === nameKey;
      const matchScores = isAlias ? ALIAS_SCORES : NAME_SCORES;
      const hasSameDiacritics =
        isExact &&
        hasDiacritics &&
        foldCase(record.names).includes(foldedQuery);
      const score =
        record.log10Population +
        (isExact ? matchScores.exact : matchScores.prefix) +
        (hasAreaFilter ? AREA_FILTER_SCORE : 0) +
        (hasSameDiacritics ? SAME_DIACRITICS_SCORE : 0) +
        (countryScores[record.region.country.code] ?? 0);
      insertResult(results, record, score);
    }
  }
  return results.map(({ record }) => toCity(record, language));
}
