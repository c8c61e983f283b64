import fc from 'fast-check';
import { LANGUAGES } from '../../src/i18n/language';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { formatCitation } from '../../src/library/formatSource';
import { searchTexts } from '../../src/library/search';

const anyText = fc.constantFrom(...BUILT_IN_BUNDLE.texts);
const anyLanguage = fc.constantFrom(...LANGUAGES);

function searchSources(query, language = 'en') {
  return searchTexts(query, language, BUILT_IN_BUNDLE).map(text => text.source);
}

test.each([
  ['2:255', '2:255'],
  [' 2 / 255 ', '2:255'],
  ['٢:٢٥٥', '2:255'],
  ['Bakara 255', '2:255'],
  ['BAKARA SURESİ 255. AYET', '2:255'],
  ['al-baqara 2:255', '2:255'],
  ['ayetel kürsi', '2:255'],
  ['Âyetü’l-Kürsî', '2:255'],
  ['Ayat al-Kursi', '2:255'],
  ['Thronvers', '2:255'],
  ['Quran 94:6', '94:5-6'],
  ['insirah 5-6', '94:5-6'],
  ['bukhari 5641', 'bukhari:5641'],
  ['Buhari, 5641', 'bukhari:5641'],
  ['5641', 'bukhari:5641'],
])('the reference "%s" finds only %s', (query, expected) => {
  expect(searchSources(query)).toEqual([expected]);
});

test.each([
  ['ease hardship', 'en', '94:5-6'],
  ['allah hearts', 'en', '13:28'],
  ['KOLAYLIK', 'tr', '94:5-6'],
  ['erleichterung', 'de', '94:5-6'],
  ['العسر', 'en', '94:5-6'],
  ['الصابرين', 'en', '2:153'],
  ['الصلاة', 'tr', '2:153'],
  ['السماوات', 'de', '2:255'],
  ['والليل', 'de', '93:1-5'],
])('the word query "%s" in %s finds %s', (query, language, expected) => {
  expect(searchSources(query, language)).toContain(expected);
});

test.each(['', '  ', '.*', '2:999', 'zzzz'])('"%s" finds nothing', query => {
  expect(searchSources(query)).toEqual([]);
});

test.each([
  [
    'citation',
    (text, language) => formatCitation(text.source, language, BUILT_IN_BUNDLE),
  ],
  ['translation', (text, language) => text.translations[language]],
  ['Arabic', text => text.arabic],
])('a text is found by its pasted %s', (_, getQuery) => {
  fc.assert(
    fc.property(anyText, anyLanguage, (text, language) => {
      expect(searchSources(getQuery(text, language), language)).toContain(
        text.source,
      );
    }),
  );
});

test('"yasin" does not match inside "arayasınız"', () => {
  expect(searchSources('yasin', 'tr')).not.toContain('17:66');
});

test.each([
  ['yasin', /^36:/],
  ['mülk', /^67:/],
])('"%s" lists the surah of that name first', (query, expected) => {
  expect(searchSources(query, 'tr')[0]).toMatch(expected);
});
