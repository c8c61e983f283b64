import type { RootState } from '../state/types';
import { createMonthRowsSelector } from '../storage/monthRows';
import { selectRows } from '../storage/selectors';
import type { IsoDate } from '../time/isoDate';
import { prayerLogTable, type DailyPrayer, type PrayerLogDay } from './tables';

export function selectPrayerLogDays(
  state: RootState,
): Partial<Record<IsoDate, PrayerLogDay>> {
  return selectRows(state, prayerLogTable);
}

export const selectPrayerLogMonth = createMonthRowsSelector(prayerLogTable);

export function selectIsPrayerChecked(
  state: RootState,
  date: IsoDate,
  prayer: DailyPrayer,
): boolean {
  return selectPrayerLogDays(state)[date]?.prayers.includes(prayer) ?? false;
}

export function selectIsDayExcused(state: RootState, date: IsoDate): boolean {
  return selectPrayerLogDays(state)[date]?.isExcused ?? false;
}
