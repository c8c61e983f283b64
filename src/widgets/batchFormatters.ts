// An i18next call costs more than a day's prayer times. These formatters translate
// their template once and give the same text as formatHijriDate and formatCitation.
import type { TFunction } from 'i18next';
import { getHijriMonthName } from '../calendar/format';
import type { HijriDate } from '../calendar/hijri';
import { getTranslator } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import type { ContentBundle } from '../library/bundleSchema';
import { formatCitation } from '../library/formatSource';
import { parseVerseRange } from '../library/source';

export function createHijriDateFormatter(
  t: TFunction,
): (date: HijriDate) => string {
  const templatesByMonth = new Map<string, string>();
  return ({ year, month, day }) => {
    const monthKey = `${year}-${month}`;
    const template =
      templatesByMonth.get(monthKey) ??
      t('calendar.hijriDate', {
        day: '{{day}}',
        month: getHijriMonthName(t, month),
        year,
      });
    templatesByMonth.set(monthKey, template);
    return template.replace('{{day}}', String(day));
  };
}

export function createCitationFormatter(
  language: Language,
  bundle: ContentBundle,
): (source: string) => string {
  const template = getTranslator(language)('library.citation.verse', {
    skipInterpolation: true,
  });
  return source => {
    const range = parseVerseRange(source);
    return range
      ? template
          .replace('{{surah}}', bundle.surahNames[range.surah - 1][language])
          .replace('{{verses}}', source)
      : formatCitation(source, language, bundle);
  };
}
