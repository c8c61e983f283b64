import fc from 'fast-check';
import { LANGUAGES } from '../../../src/i18n/language';
import {
  normalizeQuotationMarks,
  stripAnnotations,
} from '../../../tools/content/punctuation';

test('the verse number and footnote marks go, and bracketed words stay', () => {
  expect(stripAnnotations('(5) One[12] [two] three [3].')).toBe(
    'One [two] three.',
  );
});

test.each([
  ['en', 'He said, "One." Then', 'He said, “One.” Then'],
  ['en', 'He said, "One.', 'He said, One.'],
  ['en', 'One." He said, "Two."', 'One. He said, “Two.”'],
  ['tr', "Dedi: ''Ali'nin.''", "Dedi: “Ali'nin.”"],
  ['de', 'Er sagte:,Eins!’, und', 'Er sagte: „Eins!“, und'],
  [
    'de',
    'Er sagte: „Eins. Sie sagte: „Zwei.',
    'Er sagte: Eins. Sie sagte: Zwei.',
  ],
])('in %s, %s becomes %s', (language, text, expected) => {
  expect(normalizeQuotationMarks(text, language)).toBe(expected);
});

test('normalizing quotation marks changes no letter', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'abü .,:"“”„’\'') });
  const getLetters = text => text.replace(/\P{L}/gu, '');
  fc.assert(
    fc.property(anyText, fc.constantFrom(...LANGUAGES), (text, language) => {
      expect(getLetters(normalizeQuotationMarks(text, language))).toBe(
        getLetters(text),
      );
    }),
  );
});
