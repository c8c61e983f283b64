import { addDays, type IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/timeZone';
import type { Instant } from '../time/units';
import { calculatePrayerDay } from './calculatePrayerDay';
import {
  PRAYER_NAMES,
  type PrayerConfig,
  type PrayerName,
  type PrayerPeriod,
  type PrayerTime,
} from './types';

function listPrayerTimes(date: IsoDate, config: PrayerConfig): PrayerTime[] {
  const day = calculatePrayerDay(date, config);
  return PRAYER_NAMES.map(name => ({ name, at: day[name], date }));
}

/** Finds the times on both sides of `now`; either can belong to an adjacent date. */
export function findPrayerPeriod(
  now: Instant,
  config: PrayerConfig,
): PrayerPeriod {
  const times = listPrayerTimes(
    getZonedDate(now, config.city.timeZone),
    config,
  );
  while (times[0].at > now) {
    times.unshift(...listPrayerTimes(addDays(times[0].date, -1), config));
  }
  while (times[times.length - 1].at <= now) {
    const lastDate = times[times.length - 1].date;
    times.push(...listPrayerTimes(addDays(lastDate, 1), config));
  }
  const nextIndex = times.findIndex(time => time.at > now);
  return { previous: times[nextIndex - 1], next: times[nextIndex] };
}

/** True for the two periods between sunset and Fajr. */
export function isNightPrayer(name: PrayerName): boolean {
  return name === 'maghrib' || name === 'isha';
}
