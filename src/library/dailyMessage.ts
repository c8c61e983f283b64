import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Language } from '../i18n/language';
import { selectLanguage } from '../settings/selectors';
import { selectDeviceDate } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { toEpochDay, type IsoDate } from '../time/isoDate';
import type { ContentBundle, LibraryText } from './bundleSchema';
import { selectBundle } from './selectors';

/** Arbitrary, but changing one changes the message of every date. */
const SHUFFLE_SEEDS: Record<Language, number> = {
  tr: 610_622_632,
  en: 114_623_630,
  de: 1_448_090_127,
};

const MINSTD_MULTIPLIER = 48_271;
const MINSTD_MODULUS = 2 ** 31 - 1;

/** Sorts by keys from the MINSTD generator, which is exact in every engine. */
const shuffleDailyVerses = weakMapMemoize(
  (bundle: ContentBundle, language: Language): LibraryText[] => {
    let sortKey = SHUFFLE_SEEDS[language];
    return bundle.texts
      .filter(text => text.daily)
      .map(text => {
        sortKey = (sortKey * MINSTD_MULTIPLIER) % MINSTD_MODULUS;
        return { text, sortKey };
      })
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ text }) => text);
  },
);

/** No verse repeats until every daily verse has been shown. */
export function getDailyMessage(
  date: IsoDate,
  language: Language,
  bundle: ContentBundle,
): LibraryText {
  const verses = shuffleDailyVerses(bundle, language);
  // A reset device clock can give a date before 1970.
  return verses[Math.abs(toEpochDay(date)) % verses.length];
}

export function selectDailyMessage(state: RootState): LibraryText {
  return getDailyMessage(
    selectDeviceDate(state),
    selectLanguage(state),
    selectBundle(state),
  );
}
