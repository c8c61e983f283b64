import type { HijriConfig } from '../calendar/hijri';
import { isRamadanDate } from '../calendar/hijri';
import { countDaysBetween, type IsoDate } from '../time/isoDate';
import {
  FAST_STATUSES,
  MAX_OWED_DAY_COUNT,
  type FastingDay,
  type FastStatus,
} from './tables';

/**
 * A day of Ramadan cannot make up another day. `currentStatus` is always
 * listed, because a calendar change can move a marked date into Ramadan.
 */
export function listStatusOptions(
  date: IsoDate,
  currentStatus: FastStatus,
  config: HijriConfig,
): FastStatus[] {
  const allowsMadeUp =
    currentStatus === 'madeUp' || !isRamadanDate(date, config);
  return FAST_STATUSES.filter(status => status !== 'madeUp' || allowsMadeUp);
}

/** Starts from `owedDayCount`. A `madeUp` day offsets only a day that was owed before it. */
export function countDaysToMakeUp(
  days: readonly FastingDay[],
  owedDayCount: number,
): number {
  const relevantDays = days
    .filter(({ status }) => status === 'toMakeUp' || status === 'madeUp')
    .sort((first, second) => countDaysBetween(second.date, first.date));
  let dayCount = owedDayCount;
  for (const { status } of relevantDays) {
    dayCount = status === 'toMakeUp' ? dayCount + 1 : Math.max(0, dayCount - 1);
  }
  return dayCount;
}

/** Returns 0 for blank `text`, and `null` unless it is an integer up to MAX_OWED_DAY_COUNT. */
export function parseOwedDayCount(text: string): number | null {
  const digits = text.trim();
  const dayCount = Number(digits);
  return /^\d*$/.test(digits) && dayCount <= MAX_OWED_DAY_COUNT
    ? dayCount
    : null;
}
