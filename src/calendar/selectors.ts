import { createSelector } from '@reduxjs/toolkit';
import type { CalendarEvent } from '../library/bundleSchema';
import { selectBundle } from '../library/selectors';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { createHijriConfig } from './hijri';
import { calendarSettingsDocument, type CalendarSettings } from './tables';

export function selectCalendarSettings(state: RootState): CalendarSettings {
  return selectDocument(state, calendarSettingsDocument);
}

export function selectCalendarEvents(state: RootState): CalendarEvent[] {
  return selectBundle(state).events;
}

export const selectHijriConfig = createSelector(
  [selectCalendarSettings, selectBundle],
  (settings, bundle) => createHijriConfig(settings, bundle.diyanetMonths),
);
