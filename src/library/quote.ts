import type { Language } from '../i18n/language';
import type { ARABIC_FONTS } from '../theme/tokens';
import type { LibraryText, Supplication } from './bundleSchema';
import { parseVerseRange } from './source';

/** A text, a supplication or a dhikr phrase. */
export type Quote = LibraryText | Supplication;

export function getArabic(quote: Quote): string {
  return 'arabic' in quote ? quote.arabic : quote.text.ar;
}

export function getTranslation(quote: Quote, language: Language): string {
  return 'translations' in quote
    ? quote.translations[language]
    : quote.text[language];
}

export function getArabicFont(quote: Quote): keyof typeof ARABIC_FONTS {
  return parseVerseRange(quote.source) ? 'quran' : 'general';
}
