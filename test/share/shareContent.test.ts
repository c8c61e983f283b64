import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import {
  createShareContent,
  formatPlainText,
} from '../../src/share/shareContent';

const HADITH = BUILT_IN_BUNDLE.texts.find(({ id }) => id === 'bukhari-6116');
const CONTENT = createShareContent(HADITH, 'en', BUILT_IN_BUNDLE);
const QUOTATION = `${HADITH.arabic}\n\n${HADITH.translations.en}`;

test('plain text names a model translation with the source', () => {
  expect(formatPlainText(CONTENT, true)).toBe(
    `${QUOTATION}\n\nSahih al-Bukhari 6116\nTranslated by an AI model`,
  );
});

test('plain text without the source is the quotation alone', () => {
  expect(formatPlainText(CONTENT, false)).toBe(QUOTATION);
});
