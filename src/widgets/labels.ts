import { weakMapMemoize } from '@reduxjs/toolkit';
import { getTranslator } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import { getPrayerLabel } from '../prayer/labels';
import { PRAYER_NAMES, type Method } from '../prayer/types';

/** Memoized, because every resume rebuilds the snapshot and i18next calls are slow. */
export const getWidgetLabels = weakMapMemoize((language: Language) => {
  const t = getTranslator(language);
  return {
    beforeClockTime: t('widgets.beforeClockTime'),
    estimated: t('prayer.estimated'),
    fastingTimes: { imsak: t('prayer.imsak'), maghrib: t('prayer.iftar') },
    notSetUp: t('widgets.notSetUp'),
    outOfDate: t('widgets.outOfDate'),
    readPrompt: t('widgets.readPrompt'),
    verseTitle: t('widgets.verseTitle'),
  };
});

/** In the order of PRAYER_NAMES. */
export const listPrayerLabels = weakMapMemoize(
  (language: Language, method: Method) => {
    const t = getTranslator(language);
    return PRAYER_NAMES.map(name => getPrayerLabel(t, name, method));
  },
);
