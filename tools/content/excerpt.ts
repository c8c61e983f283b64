import type { Language } from '../../src/i18n/language';
import { ContentError } from './contentError';
import type { Excerpt } from './sourceSchemas';

/** Word numbers are 1-based and inclusive; a pause mark counts as a word. */
export function cutArabic(text: string, excerpt: Excerpt): string {
  const words = text.split(' ');
  const { fromWord, toWord = words.length } = excerpt.ar;
  if (fromWord > toWord || toWord > words.length) {
    throw new ContentError(
      `excerpt.ar: words ${fromWord} to ${toWord} are not a range within 1 to ${words.length}`,
    );
  }
  return words.slice(fromWord - 1, toWord).join(' ');
}

/** Cuts from the first `from` through the first `to` at or after it. */
export function cutTranslation(
  text: string,
  excerpt: Excerpt,
  language: Language,
): string {
  function findPhrase(phrase: string, fromIndex: number): number {
    const index = text.indexOf(phrase, fromIndex);
    if (index === -1) {
      throw new ContentError(
        `excerpt.${language}: "${phrase}" not found in "${text.slice(fromIndex)}"`,
      );
    }
    return index;
  }

  const { from, to } = excerpt[language];
  const startIndex = findPhrase(from, 0);
  const endIndex =
    to === undefined ? text.length : findPhrase(to, startIndex) + to.length;
  return text.slice(startIndex, endIndex);
}
