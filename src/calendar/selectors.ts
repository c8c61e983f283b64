import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { createHijriConfig } from './hijri';
import { calendarSettingsDocument, type CalendarSettings } from './tables';

export function selectCalendarSettings(state: RootState): CalendarSettings {
  return selectDocument(state, calendarSettingsDocument);
}

export const selectHijriConfig = createSelector(
  [selectCalendarSettings],
  settings => createHijriConfig(settings, []),
);
