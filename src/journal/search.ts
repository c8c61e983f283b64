import { normalizeForSearch } from '../text/normalizeForSearch';
import type { EntryType, JournalEntry } from './tables';

/** A few milliseconds of normalization on a slow phone. */
const CHARACTERS_PER_BATCH = 30_000;

const PREVIEW_WORD_COUNT = 40;
const WORDS_BEFORE_MATCH = 4;

/** Entries are immutable, so each version is normalized once. */
const searchTextCache = new WeakMap<JournalEntry, string>();

function getSearchText(entry: JournalEntry): string {
  let searchText = searchTextCache.get(entry);
  if (searchText === undefined) {
    searchText = normalizeForSearch(`${entry.body} ${entry.title ?? ''}`);
    searchTextCache.set(entry, searchText);
  }
  return searchText;
}

/** Prepares one batch of `entries` for search. Returns the `startIndex` of the next batch. */
export function indexEntryBatch(
  entries: readonly JournalEntry[],
  startIndex: number,
): number {
  let index = startIndex;
  let characterCount = 0;
  while (index < entries.length && characterCount < CHARACTERS_PER_BATCH) {
    if (!searchTextCache.has(entries[index])) {
      characterCount += getSearchText(entries[index]).length;
    }
    index += 1;
  }
  return index;
}

export function parseSearchTerms(query: string): string[] {
  return normalizeForSearch(query).split(' ').filter(Boolean);
}

/** Returns the first `limit` entries of `type` (any if null) whose title or body holds all `terms`. */
export function filterEntries(
  entries: readonly JournalEntry[],
  type: EntryType | null,
  terms: readonly string[],
  limit = Infinity,
): JournalEntry[] {
  const matches: JournalEntry[] = [];
  for (const entry of entries) {
    if (matches.length >= limit) {
      break;
    }
    if (
      (type === null || entry.type === type) &&
      terms.every(term => getSearchText(entry).includes(term))
    ) {
      matches.push(entry);
    }
  }
  return matches;
}

function findWordIndex(entry: JournalEntry, term: string): number {
  return getSearchText(entry)
    .split(' ')
    .findIndex(word => word.includes(term));
}

/** The start of the body on one line, or the part of it that holds `term`. */
export function getPreview(entry: JournalEntry, term?: string): string {
  const words = entry.body.trim().split(/\s+/);
  const matchIndex = term === undefined ? 0 : findWordIndex(entry, term);
  const isMatchOutOfView =
    matchIndex > 2 * WORDS_BEFORE_MATCH && matchIndex < words.length;
  const start = isMatchOutOfView ? matchIndex - WORDS_BEFORE_MATCH : 0;
  const excerpt = words.slice(start, start + PREVIEW_WORD_COUNT).join(' ');
  return isMatchOutOfView ? `… ${excerpt}` : excerpt;
}
