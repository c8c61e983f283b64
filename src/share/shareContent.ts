import type { Language } from '../i18n/language';
import type { ContentBundle } from '../library/bundleSchema';
import { formatSource } from '../library/formatSource';
import {
  getArabic,
  getArabicFont,
  getTranslation,
  type Quote,
} from '../library/quote';
import type { ARABIC_FONTS } from '../theme/tokens';

/** The strings of a quote in one language. */
export interface ShareContent {
  arabic: string;
  arabicFont: keyof typeof ARABIC_FONTS;
  translation: string;
  citation: string;
  credit: string;
}

export function createShareContent(
  quote: Quote,
  language: Language,
  bundle: ContentBundle,
): ShareContent {
  return {
    arabic: getArabic(quote),
    arabicFont: getArabicFont(quote),
    translation: getTranslation(quote, language),
    ...formatSource(quote, language, bundle),
  };
}

export function formatPlainText(
  { arabic, translation, citation, credit }: ShareContent,
  showsSource: boolean,
): string {
  const source = showsSource ? [`${citation}\n${credit}`] : [];
  return [arabic, translation, ...source].join('\n\n');
}
