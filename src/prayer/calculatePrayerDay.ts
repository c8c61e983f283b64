import { lruMemoize } from '@reduxjs/toolkit';
import type { City } from '../services/geoService';
import { addDays, toEpochDay, type IsoDate } from '../time/isoDate';
import { getUtcOffsetMs } from '../time/timeZone';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time/units';
import {
  calculateAdhanDay,
  createAdhanParameters,
} from './methods/adhanMethods';
import { calculateDiyanetDay } from './methods/diyanet';
import { MINUTES_PER_DEGREE } from './methods/sun';
import type { Method, PrayerConfig, PrayerDay, PrayerName } from './types';

/** Under any adjustments, the next day's Fajr is later than this after Dhuhr. */
const MIN_DHUHR_TO_NEXT_FAJR_MS = 10 * HOUR_MS;

/** Returns the minutes from imsak to Fajr. */
export function getImsakOffset(method: Method): number {
  return method === 'diyanet' ? 0 : 10;
}

/**
 * Returns the solar date minus the civil date: -1 in Apia, whose zone lies across
 * the date line. One offset serves the whole `year`, so daylight saving cannot skip a day.
 */
function getSolarDayShift({ lng, timeZone }: City, year: number): number {
  const solarOffsetMs = lng * MINUTES_PER_DEGREE * MINUTE_MS;
  const civilOffsetMs = getUtcOffsetMs(Date.UTC(year, 0, 1), timeZone);
  return Math.round((solarOffsetMs - civilOffsetMs) / DAY_MS);
}

function calculateAdjustedDay(date: IsoDate, config: PrayerConfig): PrayerDay {
  const { city, method, madhab, adjustments, hijri } = config;
  const year = Number(date.slice(0, 4));
  const solarDay = toEpochDay(date) + getSolarDayShift(city, year);
  const { minutes, estimates } =
    method === 'diyanet'
      ? calculateDiyanetDay(solarDay, year, city, madhab)
      : calculateAdhanDay(
          solarDay,
          city,
          createAdhanParameters(method, madhab, date, hijri),
        );

  function getAdjustedTime(name: PrayerName): Instant {
    const minute = Math.round(minutes[name]) + adjustments[name];
    return solarDay * DAY_MS + minute * MINUTE_MS;
  }

  // Colliding times move away from Dhuhr, so a collision can only lengthen the fast.
  const dhuhr = getAdjustedTime('dhuhr');
  const sunrise = Math.min(getAdjustedTime('sunrise'), dhuhr - MINUTE_MS);
  const fajr = Math.min(getAdjustedTime('fajr'), sunrise - MINUTE_MS);
  const asr = Math.max(getAdjustedTime('asr'), dhuhr + MINUTE_MS);
  const maghrib = Math.max(getAdjustedTime('maghrib'), asr + MINUTE_MS);
  const isha = Math.max(getAdjustedTime('isha'), maghrib + MINUTE_MS);
  const imsak = fajr - getImsakOffset(method) * MINUTE_MS;
  return { date, imsak, fajr, sunrise, dhuhr, asr, maghrib, isha, estimates };
}

/** In a run of dates, one call's next day is the following call's own day. */
const getAdjustedDay = lruMemoize(calculateAdjustedDay);

/** Calculates the times of the city's `date`. Its Isha precedes the next date's Fajr. */
export function calculatePrayerDay(
  date: IsoDate,
  config: PrayerConfig,
): PrayerDay {
  const day = getAdjustedDay(date, config);
  if (day.isha - day.dhuhr < MIN_DHUHR_TO_NEXT_FAJR_MS) {
    return day;
  }
  const nextFajr = getAdjustedDay(addDays(date, 1), config).fajr;
  if (day.isha < nextFajr) {
    return day;
  }
  return {
    ...day,
    isha: nextFajr - MINUTE_MS,
    estimates: { ...day.estimates, isha: 'beforeNextFajr' },
  };
}
