import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getTranslator } from '../i18n/i18n';
import { LANGUAGES, type Language } from '../i18n/language';
import { selectLimits } from '../premium/selectors';
import { selectLanguage } from '../settings/selectors';
import type { RootState } from '../state/types';
import { normalizeForSearch } from '../text/normalizeForSearch';
import { isTextLocked } from './access';
import type { ContentBundle, LibraryText } from './bundleSchema';
import { selectBundle } from './selectors';
import { parseSource, type HadithCollection, type VerseRange } from './source';

interface Query {
  words: string[];
  numbers: number[];
}

const ARABIC_LETTER = /[\u0621-\u064A]/;
const ARABIC_DIGITS = /[\u0660-\u0669]/g;
const VERSE_END_MARKS = /\u06DD[\u0660-\u0669]*/g;
const ARABIC_ZERO_CODE = 0x0660;

/** The optional letter is that of a Muslim narration, as in `597a`. */
const NUMBERS = /\d+(?:[a-z]\b)?/g;
const WORDS = /[a-z]+|[\u0621-\u064A]+/g;

/** Words of a citation that identify nothing, normalized. */
const CITATION_STOP_WORDS = new Set(
  'quran kuran koran surah sura sure suresi ayah ayet verse vers hadith hadis sahih sunan jami no nr'.split(
    ' ',
  ),
);

/** The normalized words of a text's common names, by source. */
const ALIAS_WORDS: Partial<Record<string, string[]>> = {
  '2:255':
    'ayetel ayetul ayatul al el kursi ayetelkursi throne thronvers'.split(' '),
};

function splitWords(normalizedText: string): string[] {
  return normalizedText.match(WORDS) ?? [];
}

/** Uthmani and modern spelling differ mainly in alif and hamza, so both are removed. */
function normalizeArabic(text: string): string {
  const withoutAlifCarriers = text.replace(
    /و\u0670|ى\u0670(?=[\u0621-\u064A])/g,
    '',
  );
  return normalizeForSearch(withoutAlifCarriers.replace(VERSE_END_MARKS, ''))
    .replace(/اليل/g, 'الليل')
    .replace(/[اء]/g, '')
    .replace(/ة/g, 'ه');
}

function parseQuery(input: string): Query {
  const normalized = normalizeArabic(input).replace(ARABIC_DIGITS, digit =>
    String(digit.charCodeAt(0) - ARABIC_ZERO_CODE),
  );
  return {
    words: splitWords(normalized.replace(NUMBERS, ' ')),
    numbers: (normalized.match(NUMBERS) ?? []).map(number =>
      parseInt(number, 10),
    ),
  };
}

/** In a translation every word follows a space, which marks its start. */
const getSearchableWording = weakMapMemoize(
  (text: LibraryText, language: Language | 'ar'): string =>
    language === 'ar'
      ? normalizeArabic(text.arabic)
      : ` ${splitWords(normalizeForSearch(text.translations[language])).join(' ')}`,
);

/** Optional: does the work of the first search ahead of time. */
export function warmSearchCache(
  language: Language,
  bundle: ContentBundle,
): void {
  for (const text of bundle.texts) {
    getSearchableWording(text, language);
    getSearchableWording(text, 'ar');
  }
}

const listSurahNameWords = weakMapMemoize(
  (names: Record<Language, string>): string[] =>
    splitWords(normalizeForSearch(Object.values(names).join(' '))),
);

const listCollectionNameWords = weakMapMemoize(
  (collection: HadithCollection): string[] => {
    const names = LANGUAGES.map(language =>
      getTranslator(language)(`library.collections.${collection}`),
    );
    return splitWords(normalizeForSearch([collection, ...names].join(' ')));
  },
);

function matchesName(nameWords: string[], { words }: Query): boolean {
  return words.every(word =>
    nameWords.some(nameWord => nameWord.startsWith(word)),
  );
}

function matchesVerseNumbers(
  range: VerseRange,
  { words, numbers }: Query,
): boolean {
  function overlapsVerses(verseNumbers: number[]): boolean {
    const [first, last = first] = verseNumbers;
    return (
      verseNumbers.length === 0 ||
      (first <= range.lastVerse && last >= range.firstVerse)
    );
  }

  // After a surah's name its number is optional: "Bakara 255" or "Bakara 2:255".
  const startsWithSurah =
    words.length === 0 || (numbers.length > 1 && numbers[0] === range.surah);
  return startsWithSurah
    ? numbers[0] === range.surah && overlapsVerses(numbers.slice(1))
    : overlapsVerses(numbers);
}

function matchesCitation(
  text: LibraryText,
  query: Query,
  bundle: ContentBundle,
): boolean {
  const reference = parseSource(text.source);
  if (!reference || query.words.length + query.numbers.length === 0) {
    return false;
  }
  if (reference.kind === 'hadith') {
    return (
      matchesName(listCollectionNameWords(reference.collection), query) &&
      query.numbers.every(number => number === parseInt(reference.number, 10))
    );
  }
  const nameWords = [
    ...listSurahNameWords(bundle.surahNames[reference.surah - 1]),
    ...(ALIAS_WORDS[text.source] ?? []),
  ];
  return matchesName(nameWords, query) && matchesVerseNumbers(reference, query);
}

function matchesWording(
  text: LibraryText,
  { words, numbers }: Query,
  language: Language,
): boolean {
  return (
    words.length > 0 &&
    numbers.length === 0 &&
    words.every(word =>
      // Arabic attaches articles and conjunctions, so it also matches inside a word.
      ARABIC_LETTER.test(word)
        ? getSearchableWording(text, 'ar').includes(word)
        : getSearchableWording(text, language).includes(` ${word}`),
    )
  );
}

/**
 * Returns the texts that `input` cites in any language, then those whose Arabic
 * or translation in `language` has every word of `input`.
 */
export function searchTexts(
  input: string,
  language: Language,
  bundle: ContentBundle,
): LibraryText[] {
  const query = parseQuery(input);
  const citationQuery = {
    ...query,
    words: query.words.filter(word => !CITATION_STOP_WORDS.has(word)),
  };
  return Array.from(
    new Set([
      ...bundle.texts.filter(text =>
        matchesCitation(text, citationQuery, bundle),
      ),
      ...bundle.texts.filter(text => matchesWording(text, query, language)),
    ]),
  );
}

/** The ids of the matching texts, with locked ones last. */
export const selectSearchResultIds = createSelector(
  [
    (_: RootState, input: string) => input,
    selectLanguage,
    selectBundle,
    selectLimits,
  ],
  (input, language, bundle, limits) => {
    const texts = searchTexts(input, language, bundle);
    return [
      ...texts.filter(text => !isTextLocked(text, limits)),
      ...texts.filter(text => isTextLocked(text, limits)),
    ].map(text => text.id);
  },
);
