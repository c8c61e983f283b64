import { getDayOfWeek, parseDate } from '@internationalized/date';
import {
  addDays,
  listDates,
  listDatesOfMonth,
  type IsoDate,
  type IsoMonth,
} from '../time/isoDate';

export const DAYS_PER_WEEK = 7;

/** Returns the whole weeks that overlap `month`, each starting as `localeTag` does. */
export function listWeeksOfMonth(
  month: IsoMonth,
  localeTag: string,
): IsoDate[][] {
  const dates = listDatesOfMonth(month);
  // Without Intl.Locale, as on Hermes, getDayOfWeek uses its own CLDR table.
  const leadingDayCount = getDayOfWeek(parseDate(dates[0]), localeTag);
  const firstDate = addDays(dates[0], -leadingDayCount);
  const weekCount = Math.ceil((leadingDayCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listDates(addDays(firstDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}
