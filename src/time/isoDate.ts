import { padTwoDigits } from '../text/padTwoDigits';
import { DAY_MS } from './units';

/** A Gregorian calendar date as `YYYY-MM-DD`. It has no time zone. */
export type IsoDate = string;

/** A Gregorian calendar month as `YYYY-MM`. */
export type IsoMonth = string;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): IsoDate {
  // Several times faster than toISOString, and called for every stored date.
  const date = new Date(epochDay * DAY_MS);
  const year = String(date.getUTCFullYear()).padStart(4, '0');
  return `${year}-${padTwoDigits(date.getUTCMonth() + 1)}-${padTwoDigits(date.getUTCDate())}`;
}

export function isIsoDate(text: string): boolean {
  const epochDay = toEpochDay(text);
  return Number.isInteger(epochDay) && fromEpochDay(epochDay) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `end` minus `start` in days; negative if `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

export function listDates(start: IsoDate, dayCount: number): IsoDate[] {
  const startDay = toEpochDay(start);
  return Array.from({ length: dayCount }, (_, index) =>
    fromEpochDay(startDay + index),
  );
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function toIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getFirstDateOfMonth(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const firstDay = new Date(getFirstDateOfMonth(month));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return toIsoMonth(firstDay.toISOString());
}

export function listDatesOfMonth(month: IsoMonth): IsoDate[] {
  const start = getFirstDateOfMonth(month);
  const end = getFirstDateOfMonth(addMonths(month, 1));
  return listDates(start, countDaysBetween(start, end));
}
