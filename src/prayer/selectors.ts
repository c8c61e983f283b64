import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectHijriConfig } from '../calendar/selectors';
import { selectCity } from '../places/selectors';
import {
  selectCurrentMinute,
  selectDeviceTimeZone,
} from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { addDays, type IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/timeZone';
import type { Instant } from '../time/units';
import { calculatePrayerDay } from './calculatePrayerDay';
import { findPrayerPeriod, isNightPrayer } from './prayerPeriod';
import { prayerSettingsDocument } from './tables';
import {
  PRAYER_NAMES,
  type PrayerConfig,
  type PrayerDay,
  type PrayerPeriod,
  type PrayerSettings,
} from './types';

export function selectPrayerSettings(state: RootState): PrayerSettings {
  return selectDocument(state, prayerSettingsDocument);
}

export function selectAdjustedTimeCount(state: RootState): number {
  const { adjustments } = selectPrayerSettings(state);
  return PRAYER_NAMES.filter(name => adjustments[name] !== 0).length;
}

export const selectPrayerConfig = createSelector(
  [selectCity, selectPrayerSettings, selectHijriConfig],
  (city, settings, hijri): PrayerConfig | null =>
    city && { ...settings, city, hijri },
);

/** The date on the city's clock; the device's date while there is no city. */
export function selectCityDate(state: RootState): IsoDate {
  const timeZone = selectCity(state)?.timeZone ?? selectDeviceTimeZone(state);
  return getZonedDate(selectCurrentMinute(state), timeZone);
}

export const selectTodayPrayerDay = createSelector(
  [selectCityDate, selectPrayerConfig],
  (date, config): PrayerDay | null =>
    config && calculatePrayerDay(date, config),
);

function isSamePeriod(
  first: PrayerPeriod | null,
  second: PrayerPeriod | null,
): boolean {
  return (
    first?.previous.at === second?.previous.at &&
    first?.next.at === second?.next.at &&
    first?.next.name === second?.next.name
  );
}

/** Returns the same reference for as long as the period lasts. */
export const selectPrayerPeriod = createSelector(
  [selectCurrentMinute, selectPrayerConfig],
  (now, config): PrayerPeriod | null => config && findPrayerPeriod(now, config),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isSamePeriod },
  },
);

/** The date of the current prayer: the city's date, but the previous one until Fajr. */
export function selectCurrentPrayerDate(state: RootState): IsoDate {
  const today = selectCityDate(state);
  const periodDate = selectPrayerPeriod(state)?.previous.date ?? today;
  // At high latitudes, tomorrow's Fajr can precede midnight.
  return periodDate < today ? periodDate : today;
}

/** The day of the next iftar: tomorrow once Maghrib has passed. */
export const selectNextIftarDay = createSelector(
  [selectPrayerPeriod, selectPrayerConfig],
  (period, config): PrayerDay | null => {
    if (!period || !config) {
      return null;
    }
    const { name, date } = period.previous;
    return calculatePrayerDay(
      isNightPrayer(name) ? addDays(date, 1) : date,
      config,
    );
  },
);

/** The start of the latest of the five prayers. Sunrise is not a prayer, so Fajr counts until Dhuhr. */
export const selectCurrentPrayerStart = createSelector(
  [selectPrayerPeriod, selectPrayerConfig],
  (period, config): Instant | null => {
    if (!period || !config) {
      return null;
    }
    const { name, date, at } = period.previous;
    return name === 'sunrise' ? calculatePrayerDay(date, config).fajr : at;
  },
);
