import type { Language } from '../../src/i18n/language';

const QUOTATION_MARKS: Record<Language, [opening: string, closing: string]> = {
  tr: ['“', '”'],
  en: ['“', '”'],
  de: ['„', '“'],
};

const DOUBLE_QUOTATION_MARK = /["“”„«»]/g;

/** Removes the leading verse number and the footnote marks. */
export function stripAnnotations(text: string): string {
  return text
    .replace(/^\s*\(\d+\)/, '')
    .replace(/\[\d+\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.;:!?])/g, '')
    .trim();
}

/** The package types some marks as two apostrophes, and German inner ones as `,word’`. */
function replaceSubstituteMarks(text: string, language: Language): string {
  return language === 'de'
    ? text.replace(/:,/g, ': „').replace(/(?<=[.!?])’|’(?=[,.])/g, '"')
    : text.replace(/''|’’|‘‘/g, '"');
}

/** The package mixes glyphs, so only the position tells an opening mark from a closing one. */
function isOpeningMark(text: string, index: number): boolean {
  const previous = text[index - 1] ?? ' ';
  const next = text[index + 1] ?? ' ';
  return text[index] === '„' || (/[\s:([]/.test(previous) && /\S/.test(next));
}

/**
 * Sets paired quotation marks in the style of `language`, and removes those
 * whose partner lies outside `text`. No word changes.
 */
export function normalizeQuotationMarks(
  input: string,
  language: Language,
): string {
  const text = replaceSubstituteMarks(input, language);
  const [opening, closing] = QUOTATION_MARKS[language];
  const marksByIndex = new Map<number, string>();
  const openIndexes: number[] = [];
  for (const { index } of text.matchAll(DOUBLE_QUOTATION_MARK)) {
    if (isOpeningMark(text, index)) {
      openIndexes.push(index);
      continue;
    }
    const openIndex = openIndexes.pop();
    if (openIndex !== undefined) {
      marksByIndex.set(openIndex, opening).set(index, closing);
    }
  }
  return text
    .replace(
      DOUBLE_QUOTATION_MARK,
      (_, index: number) => marksByIndex.get(index) ?? '',
    )
    .replace(/ {2,}/g, ' ')
    .trim();
}
