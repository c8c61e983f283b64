import {
  isRamadanDate,
  findRamadanDates,
  toHijri,
  type HijriConfig,
} from '../calendar/hijri';
import { calculatePrayerDay } from '../prayer/calculatePrayerDay';
import type { PrayerConfig, PrayerDay } from '../prayer/types';
import { addDays, countDaysBetween, type IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/timeZone';
import { HOUR_MS, type Instant } from '../time/units';
import { findEid, type EidName } from './eid';

const MAX_REMAINING_DAY_COUNT = 42;
const IFTAR_DURATION_MS = HOUR_MS;

export interface UpcomingPhase {
  kind: 'upcoming';
  firstDate: IsoDate;
  /** 1 on the eve; 0 while the eve's Maghrib is still ahead after midnight. */
  remainingDayCount: number;
}

/** From the Maghrib of the eve to the last iftar. */
export interface ActivePhase {
  kind: 'active';
  /** The date of the fast in progress or, by night, of the next one. */
  fastDate: IsoDate;
  dayNumber: number;
  targetName: 'imsak' | 'iftar';
  targetAt: Instant;
  /** The latest fast that has begun, today or yesterday; `null` before the first. */
  markableDate: IsoDate | null;
  isIftarTime: boolean;
}

/** From the last iftar to the day of Eid. */
interface CompletedPhase {
  kind: 'completed';
  markableDate: IsoDate;
  isIftarTime: boolean;
}

export interface EidPhase {
  kind: 'eid';
  name: EidName;
  /** Unique for each Eid of each Hijri year. */
  eidId: string;
}

export type RamadanPhase =
  UpcomingPhase | ActivePhase | CompletedPhase | EidPhase;

/** Returns consecutive days with `previousDay.maghrib <= now < nextDay.maghrib`. */
function findSurroundingSunsets(
  now: Instant,
  today: IsoDate,
  config: PrayerConfig,
): { previousDay: PrayerDay; nextDay: PrayerDay } {
  const day = calculatePrayerDay(today, config);
  if (day.maghrib <= now) {
    return {
      previousDay: day,
      nextDay: calculatePrayerDay(addDays(today, 1), config),
    };
  }
  const yesterday = calculatePrayerDay(addDays(today, -1), config);
  if (yesterday.maghrib <= now) {
    return { previousDay: yesterday, nextDay: day };
  }
  // Yesterday's Maghrib falls after midnight and is still ahead.
  return {
    previousDay: calculatePrayerDay(addDays(today, -2), config),
    nextDay: yesterday,
  };
}

function findFastingPhase(
  now: Instant,
  today: IsoDate,
  config: PrayerConfig,
): ActivePhase | CompletedPhase | null {
  const { previousDay, nextDay } = findSurroundingSunsets(now, today, config);
  const hasPreviousFast = isRamadanDate(previousDay.date, config.hijri);
  const isNight = now < nextDay.imsak;
  const isIftarTime =
    hasPreviousFast && isNight && now < previousDay.maghrib + IFTAR_DURATION_MS;

  if (isRamadanDate(nextDay.date, config.hijri)) {
    // An imsak can precede midnight, but a future date is never markable.
    const latestDate =
      isNight || nextDay.date > today ? previousDay.date : nextDay.date;
    return {
      kind: 'active',
      fastDate: nextDay.date,
      dayNumber: toHijri(nextDay.date, config.hijri).day,
      targetName: isNight ? 'imsak' : 'iftar',
      targetAt: isNight ? nextDay.imsak : nextDay.maghrib,
      markableDate: isRamadanDate(latestDate, config.hijri) ? latestDate : null,
      isIftarTime,
    };
  }
  if (hasPreviousFast && (previousDay.date === today || isIftarTime)) {
    return { kind: 'completed', markableDate: previousDay.date, isIftarTime };
  }
  return null;
}

function findEidPhase(today: IsoDate, config: HijriConfig): EidPhase | null {
  const hijriDate = toHijri(today, config);
  const name = findEid(hijriDate);
  return name && { kind: 'eid', name, eidId: `${name}-${hijriDate.year}` };
}

function findUpcomingPhase(
  today: IsoDate,
  config: HijriConfig,
): UpcomingPhase | null {
  const [firstDate] = findRamadanDates(today, config);
  const remainingDayCount = countDaysBetween(today, firstDate);
  return remainingDayCount <= MAX_REMAINING_DAY_COUNT
    ? { kind: 'upcoming', firstDate, remainingDayCount }
    : null;
}

export function findRamadanPhase(
  now: Instant,
  config: PrayerConfig,
): RamadanPhase | null {
  const today = getZonedDate(now, config.city.timeZone);
  return (
    findFastingPhase(now, today, config) ??
    findEidPhase(today, config.hijri) ??
    findUpcomingPhase(today, config.hijri)
  );
}
