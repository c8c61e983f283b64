/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ə: 'e',
  ٱ: 'ا',
  ى: 'ي',
};

const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
const LATIN_AND_ARABIC_MARKS =
  /[\u0300-\u036F\u064B-\u065F\u0670\u06D6-\u06ED\u0640]/g;
const APOSTROPHES = /['`´‘’ʻʼʾʿ]/g;

/**
 * Removes letter case, diacritics, apostrophes and extra whitespace, in the
 * same way for every locale. Apply it to both the query and the searched text.
 */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(LATIN_AND_ARABIC_MARKS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(APOSTROPHES, '')
    .replace(/\s+/g, ' ')
    .trim();
}
