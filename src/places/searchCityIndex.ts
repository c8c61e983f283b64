import type { Language } from '../i18n/language';
import type { City } from '../services/geoService';
import type { CityIndex } from './cityIndex';
import { parseNames, toCity, type CityRecord } from './cityRecord';
import { matchQuery, type MatchGroup } from './matchQuery';
import { toSearchKey } from './searchWords';

const MAX_CANDIDATE_COUNT = 24;
const MAX_RESULT_COUNT = 10;

// Scores add to log10 of the population: 1 equals ten times the inhabitants.
const NAME_SCORES = { exact: 3, prefix: 0 };
const ALIAS_SCORES = { exact: 0, prefix: -2 };
const AREA_FILTER_SCORE = -2.5;
const UNDISPLAYED_PREFIX_SCORE = -1.5;
const SAME_DIACRITICS_SCORE = 2;
const COUNTRY_SCORES: Record<Language, Partial<Record<string, number>>> = {
  tr: { TR: 1, DE: 0.5, AT: 0.5, CH: 0.5, SA: 0.5 },
  en: { TR: 0.3, DE: 0.3, GB: 0.4, US: 0.3, CA: 0.3, AU: 0.3, SA: 0.3 },
  de: { TR: 0.5, DE: 1, AT: 1, CH: 1, SA: 0.5 },
};

interface Candidate {
  record: CityRecord;
  score: number;
  isExact: boolean;
}

/** Keeps `candidates` sorted and bounded, which is faster than sorting every match. */
function insertCandidate(candidates: Candidate[], candidate: Candidate): void {
  let index = candidates.length;
  while (index > 0 && candidates[index - 1].score < candidate.score) {
    index -= 1;
  }
  if (index < MAX_CANDIDATE_COUNT) {
    candidates.splice(index, 0, candidate);
    candidates.splice(MAX_CANDIDATE_COUNT);
  }
}

/** A city occurs once for each of its keys that matches. */
function findTopCandidates(
  groups: MatchGroup[],
  language: Language,
): Candidate[] {
  const countryScores = COUNTRY_SCORES[language];
  const candidates: Candidate[] = [];
  for (const { nameKey, hasAreaFilter, entries } of groups) {
    for (const { key, isAlias, record } of entries) {
      const isExact = key === nameKey;
      const matchScores = isAlias ? ALIAS_SCORES : NAME_SCORES;
      const score =
        record.log10Population +
        (isExact ? matchScores.exact : matchScores.prefix) +
        (hasAreaFilter ? AREA_FILTER_SCORE : 0) +
        (countryScores[record.region.country.code] ?? 0);
      insertCandidate(candidates, { record, score, isExact });
    }
  }
  return candidates;
}

/** Removes letter case, including the Turkish dot of "i", and keeps other diacritics. */
function foldCase(text: string): string {
  return text.normalize('NFC').replace(/[İı]/g, 'i').toLowerCase().trim();
}

/** Too slow to apply to every match. */
function getSpellingScore(
  { record, isExact }: Candidate,
  query: string,
  language: Language,
): number {
  const foldedQuery = foldCase(query);
  const hasDiacritics = foldedQuery !== foldedQuery.normalize('NFD');
  if (hasDiacritics && foldCase(record.names).includes(foldedQuery)) {
    return SAME_DIACRITICS_SCORE;
  }
  const displayedKey = toSearchKey(parseNames(record)[language]);
  return isExact || displayedKey.startsWith(toSearchKey(query))
    ? 0
    : UNDISPLAYED_PREFIX_SCORE;
}

export function searchCityIndex(
  index: CityIndex,
  query: string,
  language: Language,
): City[] {
  const records = findTopCandidates(matchQuery(index, query), language)
    .map(candidate => ({
      record: candidate.record,
      score: candidate.score + getSpellingScore(candidate, query, language),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ record }) => record);
  return [...new Set(records)]
    .slice(0, MAX_RESULT_COUNT)
    .map(record => toCity(record, language));
}
