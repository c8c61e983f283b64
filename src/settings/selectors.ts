import { createSelector } from '@reduxjs/toolkit';
import { resolveLanguage, type Language } from '../i18n/language';
import {
  selectDeviceCountry,
  selectDeviceLanguageCodes,
  selectUses24HourClock,
} from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import type { FormatLocale } from '../time/format';
import { settingsDocument, type Settings } from './settingsDocument';

export function selectSettings(state: RootState): Settings {
  return selectDocument(state, settingsDocument);
}

export function selectLanguage(state: RootState): Language {
  return (
    selectSettings(state).language ??
    resolveLanguage(selectDeviceLanguageCodes(state))
  );
}

export const selectFormatLocale = createSelector(
  [selectLanguage, selectDeviceCountry, selectUses24HourClock],
  (language, country, uses24HourClock): FormatLocale => ({
    tag: country ? `${language}-${country}` : language,
    uses24HourClock,
  }),
);
