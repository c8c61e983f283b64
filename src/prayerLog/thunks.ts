import { updateRow, type WriteThunk } from '../storage/write';
import type { IsoDate } from '../time/isoDate';
import {
  DAILY_PRAYERS,
  prayerLogTable,
  type DailyPrayer,
  type PrayerLogDay,
} from './tables';

function updateDay(
  date: IsoDate,
  getChanges: (day: PrayerLogDay) => Partial<PrayerLogDay>,
): WriteThunk {
  return (dispatch, _, { services }) => {
    const updatedAt = new Date(services.clock.now()).toISOString();
    const emptyDay = { date, prayers: [], isExcused: false, updatedAt };
    return dispatch(
      updateRow(prayerLogTable, date, (day = emptyDay) => ({
        ...day,
        ...getChanges(day),
        updatedAt,
      })),
    );
  };
}

export function setPrayerChecked(
  date: IsoDate,
  prayer: DailyPrayer,
  isChecked: boolean,
): WriteThunk {
  return updateDay(date, day => ({
    prayers: DAILY_PRAYERS.filter(name =>
      name === prayer ? isChecked : day.prayers.includes(name),
    ),
  }));
}

/** Keeps the day's checks, because an excuse can begin or end during a day. */
export function setDayExcused(date: IsoDate, isExcused: boolean): WriteThunk {
  return updateDay(date, () => ({ isExcused }));
}
