import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { formatCitation, formatSource } from '../../src/library/formatSource';

test.each([
  ['2:255', 'tr', 'Bakara suresi, 2:255'],
  ['94:5-6', 'tr', 'İnşirâh suresi, 94:5-6'],
  ['1:6-7', 'en', 'Surah Al-Fatihah 1:6-7'],
  ['114:1', 'de', 'Sure an-Nas 114:1'],
  ['bukhari:5641', 'en', 'Sahih al-Bukhari 5641'],
  ['muslim:597a', 'tr', 'Müslim 597a'],
])('%s is cited in %s as "%s"', (source, language, expected) => {
  expect(formatCitation(source, language, BUILT_IN_BUNDLE)).toBe(expected);
});

test.each([
  ['verse', 'Translation: Saheeh International'],
  ['hadith', 'Translated by an AI model'],
])('every %s is credited as "%s"', (kind, expected) => {
  const credits = BUILT_IN_BUNDLE.texts
    .filter(text => text.kind === kind)
    .map(text => formatSource(text, 'en', BUILT_IN_BUNDLE).credit);
  expect(new Set(credits)).toEqual(new Set([expected]));
});
