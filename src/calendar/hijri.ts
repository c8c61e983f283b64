import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';
import type { ContentBundle } from '../library/bundleSchema';
import {
  fromEpochDay,
  listDates,
  toEpochDay,
  type IsoDate,
} from '../time/isoDate';
import type { CalendarSettings } from './tables';

const RAMADAN = 9;

const MONTHS_PER_YEAR = 12;
const MEAN_MONTH_DAYS = 29.530588;
const HIJRI_ERA_EPOCH_DAY = toEpochDay('0622-07-19');

export interface HijriDate {
  year: number;
  /** From 1 (Muharram) to 12. */
  month: number;
  day: number;
}

export interface HijriConfig {
  adjustmentDays: number;
  /** Epoch days by month index, for the months that differ from Umm al-Qura. */
  monthStartOverrides: Partial<Record<number, number>>;
}

const ummAlQuraMonthStarts = new Map<number, number>();

/** Returns the number of months since Muharram of year 1. */
function toMonthIndex(year: number, month: number): number {
  return (year - 1) * MONTHS_PER_YEAR + month - 1;
}

function fromMonthIndex(monthIndex: number): Omit<HijriDate, 'day'> {
  return {
    year: Math.floor(monthIndex / MONTHS_PER_YEAR) + 1,
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
  };
}

function getUmmAlQuraMonthStart(monthIndex: number): number {
  let epochDay = ummAlQuraMonthStarts.get(monthIndex);
  if (epochDay === undefined) {
    const { year, month } = fromMonthIndex(monthIndex);
    const calendar = new IslamicUmalquraCalendar();
    // CalendarDate.toString returns the Gregorian ISO date in every calendar.
    epochDay = toEpochDay(
      new CalendarDate(calendar, year, month, 1).toString(),
    );
    ummAlQuraMonthStarts.set(monthIndex, epochDay);
  }
  return epochDay;
}

/** Returns the epoch day of the first day of the month at `monthIndex`. */
function getMonthStart(monthIndex: number, config: HijriConfig): number {
  const epochDay =
    config.monthStartOverrides[monthIndex] ??
    getUmmAlQuraMonthStart(monthIndex);
  return epochDay - config.adjustmentDays;
}

export function createHijriConfig(
  {
    source,
    adjustmentDays,
  }: Pick<CalendarSettings, 'source' | 'adjustmentDays'>,
  diyanetMonths: ContentBundle['diyanetMonths'],
): HijriConfig {
  const overriddenMonths = source === 'diyanet' ? diyanetMonths : [];
  return {
    adjustmentDays,
    monthStartOverrides: Object.fromEntries(
      overriddenMonths.map(({ year, month, start }) => [
        toMonthIndex(year, month),
        toEpochDay(start),
      ]),
    ),
  };
}

/** Returns the Hijri date of the daytime of `date`. */
export function toHijri(date: IsoDate, config: HijriConfig): HijriDate {
  const epochDay = toEpochDay(date);
  // Months start within a few days of their mean, so rounding finds the nearest start.
  const nearestIndex = Math.round(
    (epochDay - HIJRI_ERA_EPOCH_DAY) / MEAN_MONTH_DAYS,
  );
  const monthIndex =
    getMonthStart(nearestIndex, config) <= epochDay
      ? nearestIndex
      : nearestIndex - 1;
  const { year, month } = fromMonthIndex(monthIndex);
  return { year, month, day: epochDay - getMonthStart(monthIndex, config) + 1 };
}

export function fromHijri(
  { year, month, day }: HijriDate,
  config: HijriConfig,
): IsoDate {
  return fromEpochDay(
    getMonthStart(toMonthIndex(year, month), config) + day - 1,
  );
}

/** Returns the 29 or 30 Gregorian dates of a Hijri month. */
export function listHijriMonthDates(
  year: number,
  month: number,
  config: HijriConfig,
): IsoDate[] {
  const monthIndex = toMonthIndex(year, month);
  const start = getMonthStart(monthIndex, config);
  const end = getMonthStart(monthIndex + 1, config);
  return listDates(fromEpochDay(start), end - start);
}

/** Returns the dates of the Ramadan that contains `date`, or else of the next one. */
export function findRamadanDates(
  date: IsoDate,
  config: HijriConfig,
): IsoDate[] {
  const { year, month } = toHijri(date, config);
  return listHijriMonthDates(
    month > RAMADAN ? year + 1 : year,
    RAMADAN,
    config,
  );
}

export function isRamadanDate(date: IsoDate, config: HijriConfig): boolean {
  return toHijri(date, config).month === RAMADAN;
}
