import { updateRow, type WriteThunk } from '../storage/write';
import type { IsoDate } from '../time/isoDate';
import {
  DAILY_PRAYERS,
  prayerLogTable,
  type DailyPrayer,
  type PrayerLogDay,
} from './tables';

function createEmptyDay(date: IsoDate): PrayerLogDay {
  return { date, prayers: [], isExcused: false };
}

export function setPrayerChecked(
  date: IsoDate,
  prayer: DailyPrayer,
  isChecked: boolean,
): WriteThunk {
  return updateRow(prayerLogTable, date, (day = createEmptyDay(date)) => ({
    ...day,
    prayers: DAILY_PRAYERS.filter(name =>
      name === prayer ? isChecked : day.prayers.includes(name),
    ),
  }));
}

/** Keeps the day's checks, because an excuse can begin or end during a day. */
export function setDayExcused(date: IsoDate, isExcused: boolean): WriteThunk {
  return updateRow(prayerLogTable, date, (day = createEmptyDay(date)) => ({
    ...day,
    isExcused,
  }));
}
