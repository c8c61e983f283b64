import {
  findEntriesByPrefix,
  type CityIndex,
  type IndexEntry,
} from './cityIndex';
import type { RegionRecord } from './cityRecord';
import { canonicalizeWords, splitIntoSearchWords } from './searchWords';

const MAX_QUERY_WORD_COUNT = 8;

/** Before a name, "La" and "Al" are articles, not the codes of Laos and Albania. */
const MIN_LEADING_AREA_KEY_LENGTH = 3;

/** The entries that match one interpretation of a query. */
export interface MatchGroup {
  /** The part of the query that was read as the city's name. */
  nameKey: string;
  hasAreaFilter: boolean;
  entries: IndexEntry[];
}

/** Returns every division of `words` into a head key and a tail key. */
function listSplits(words: string[]): [string, string][] {
  return words
    .slice(1)
    .map((_, index) => [
      words.slice(0, index + 1).join(''),
      words.slice(index + 1).join(''),
    ]);
}

function isAreaKey({ keys, country }: RegionRecord, key: string): boolean {
  return (
    key.length >= MIN_LEADING_AREA_KEY_LENGTH &&
    (keys.includes(key) || country.keys.includes(key))
  );
}

/** True if `prefix` starts the region, the country, or the one followed by the other. */
function isAreaPrefix(
  { keys, country }: RegionRecord,
  prefix: string,
): boolean {
  return ['', ...keys].some(regionKey =>
    country.keys.some(countryKey =>
      (regionKey + countryKey).startsWith(prefix),
    ),
  );
}

function findExactEntries(index: CityIndex, key: string): IndexEntry[] {
  return findEntriesByPrefix(index, key).filter(entry => entry.key === key);
}

/** Reads `query` as "name", "name area" and "area name". */
export function matchQuery(index: CityIndex, query: string): MatchGroup[] {
  const words = splitIntoSearchWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const canonicalWords = canonicalizeWords(words);
  const splits = listSplits(canonicalWords);
  const nameGroups = Array.from(
    new Set([words.join(''), canonicalWords.join('')]),
    nameKey => ({
      nameKey,
      hasAreaFilter: false,
      entries: findEntriesByPrefix(index, nameKey),
    }),
  );
  const areaGroups = splits.flatMap(([head, tail]) => [
    {
      nameKey: head,
      hasAreaFilter: true,
      // "Çanakkale Çan" names a district, not the city and the start of its province.
      entries: findExactEntries(index, head).filter(
        ({ record }) =>
          !head.startsWith(tail) && isAreaPrefix(record.region, tail),
      ),
    },
    {
      nameKey: tail,
      hasAreaFilter: true,
      entries: findEntriesByPrefix(index, tail).filter(({ record }) =>
        isAreaKey(record.region, head),
      ),
    },
  ]);
  const groups = [...nameGroups, ...areaGroups];
  if (groups.some(group => group.entries.length > 0)) {
    return groups;
  }
  // "Duisburg Marxloh": a listed city followed by an unlisted quarter.
  return splits.map(([head]) => ({
    nameKey: head,
    hasAreaFilter: false,
    entries: findExactEntries(index, head).filter(entry => !entry.isAlias),
  }));
}
