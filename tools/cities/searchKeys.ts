import {
  canonicalizeWords,
  isConnectorWord,
  splitIntoSearchWords,
  toSearchKey,
} from '../../src/places/searchWords';

const MIN_SUFFIX_KEY_LENGTH = 4;

function expandUmlauts(name: string): string {
  return name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
}

/** Returns "frankfurt" for both "Frankfurt am Main" and "Frankfurt (Oder)". */
function getBaseKey(name: string): string {
  const words = splitIntoSearchWords(name.split(/[(/,]/)[0]);
  const connectorIndex = words.findIndex(
    (word, index) => index > 0 && word !== 'de' && isConnectorWord(word),
  );
  return (connectorIndex > 0 ? words.slice(0, connectorIndex) : words).join('');
}

/** Returns the key of every common way to type one of `names`. */
export function listNameKeys(names: string[]): string[] {
  const keys = names
    .flatMap(name => [name, expandUmlauts(name)])
    .flatMap(name => [
      toSearchKey(name),
      canonicalizeWords(splitIntoSearchWords(name)).join(''),
      getBaseKey(name),
    ]);
  return [...new Set(keys)].filter(Boolean);
}

/** Returns the keys of `name` without its first word: "Tölz" finds "Bad Tölz". */
export function listSuffixKeys(name: string): string[] {
  return [name, expandUmlauts(name)]
    .map(spelling => splitIntoSearchWords(spelling).slice(1))
    .filter(words => !isConnectorWord(words[0]))
    .map(words => words.join(''))
    .filter(key => key.length >= MIN_SUFFIX_KEY_LENGTH);
}
