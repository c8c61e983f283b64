const HADITH_COLLECTIONS = [
  'bukhari',
  'muslim',
  'tirmidhi',
  'abudawud',
  'ibnmajah',
  'nasai',
] as const;

export const SURAH_COUNT = 114;

export type HadithCollection = (typeof HADITH_COLLECTIONS)[number];

export interface VerseRange {
  kind: 'verse';
  surah: number;
  firstVerse: number;
  lastVerse: number;
}

interface HadithReference {
  kind: 'hadith';
  collection: HadithCollection;
  /** Muslim's narrations carry a letter, as in `597a`. */
  number: string;
}

const VERSE_PATTERN = /^([1-9]\d{0,2}):([1-9]\d{0,2})(?:-([1-9]\d{0,2}))?$/;
const HADITH_PATTERN = /^([a-z]+):([1-9]\d{0,4}[a-z]{0,2})$/;

/** Parses `2:255` or `94:5-6`. */
export function parseVerseRange(source: string): VerseRange | undefined {
  const match = VERSE_PATTERN.exec(source);
  if (!match) {
    return undefined;
  }
  const surah = Number(match[1]);
  const firstVerse = Number(match[2]);
  const lastVerse = Number(match[3] ?? match[2]);
  const isAscending = match[3] === undefined || lastVerse > firstVerse;
  return surah <= SURAH_COUNT && isAscending
    ? { kind: 'verse', surah, firstVerse, lastVerse }
    : undefined;
}

/** Parses `bukhari:5641`. */
function parseHadithReference(source: string): HadithReference | undefined {
  const match = HADITH_PATTERN.exec(source);
  const collection = HADITH_COLLECTIONS.find(name => name === match?.[1]);
  return match && collection
    ? { kind: 'hadith', collection, number: match[2] }
    : undefined;
}

export function parseSource(
  source: string,
): VerseRange | HadithReference | undefined {
  return parseVerseRange(source) ?? parseHadithReference(source);
}

/** Returns `['94:5', '94:6']` for `94:5-6`, and no element for a hadith. */
export function listVerseKeys(source: string): string[] {
  const range = parseVerseRange(source);
  if (!range) {
    return [];
  }
  return Array.from(
    { length: range.lastVerse - range.firstVerse + 1 },
    (_, index) => `${range.surah}:${range.firstVerse + index}`,
  );
}

/** Favorites and journal entries store this id, so the mapping must never change. */
export function getTextId(source: string): string {
  const prefix = parseVerseRange(source) ? 'quran-' : '';
  return prefix + source.replace(':', '-');
}
