import { getTranslator } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import type { ContentBundle } from './bundleSchema';
import type { Quote } from './quote';
import { parseSource } from './source';

/** The published translation that the verses of each language come from. */
export const QURAN_TRANSLATIONS: Record<
  Language,
  { translator: string; version: string }
> = {
  tr: { translator: 'Rowwad Translation Center', version: '1.0.4' },
  en: { translator: 'Saheeh International', version: '1.1.2' },
  de: { translator: 'Frank Bubenheim, Nadeem Elyas', version: '1.1.4' },
};

interface FormattedSource {
  /** For example "Surah Al-Baqarah 2:255" or "Sahih al-Bukhari 5641". */
  citation: string;
  /** Names the translator, or says that a model translated the text. */
  credit: string;
}

export function formatCitation(
  source: string,
  language: Language,
  bundle: ContentBundle,
): string {
  const t = getTranslator(language);
  const reference = parseSource(source);
  switch (reference?.kind) {
    case 'verse':
      return t('library.citation.verse', {
        surah: bundle.surahNames[reference.surah - 1][language],
        verses: source,
      });
    case 'hadith':
      return `${t(`library.collections.${reference.collection}`)} ${reference.number}`;
    default:
      return source;
  }
}

export function formatSource(
  quote: Pick<Quote, 'source' | 'modelTranslated'>,
  language: Language,
  bundle: ContentBundle,
): FormattedSource {
  const t = getTranslator(language);
  const { translator } = QURAN_TRANSLATIONS[language];
  return {
    citation: formatCitation(quote.source, language, bundle),
    credit: quote.modelTranslated
      ? t('library.citation.modelTranslated')
      : t('library.citation.translator', { translator }),
  };
}
