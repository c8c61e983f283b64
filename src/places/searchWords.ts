import { normalizeForSearch } from '../text/normalizeForSearch';

const SAINT_WORDS = new Set(['st', 'ste', 'saint', 'sainte', 'sint']);

const CONNECTOR_WORDS = new Set(
  'a am an auf b bei d de dem den der i im in ob on upon vor'.split(' '),
);

/** Returns the lower-case ASCII words of `text`. */
export function splitIntoSearchWords(text: string): string[] {
  return normalizeForSearch(text).match(/[a-z\d]+/g) ?? [];
}

export function toSearchKey(name: string): string {
  return splitIntoSearchWords(name).join('');
}

export function isConnectorWord(word: string): boolean {
  return CONNECTOR_WORDS.has(word);
}

/** Makes "St. Gallen" equal "Sankt Gallen", and "Frankfurt am Main" equal "Frankfurt/Main". */
export function canonicalizeWords(words: string[]): string[] {
  return words.flatMap((word, index) => {
    // The last word of a query may be incomplete.
    if (index === words.length - 1) {
      return [word];
    }
    if (index > 0 && isConnectorWord(word)) {
      return [];
    }
    return [SAINT_WORDS.has(word) ? 'sankt' : word];
  });
}
