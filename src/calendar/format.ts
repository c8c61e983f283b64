import type { TFunction } from 'i18next';
import type { HijriDate } from './hijri';

const MONTH_KEYS = [
  'muharram',
  'safar',
  'rabiAlAwwal',
  'rabiAlThani',
  'jumadaAlUla',
  'jumadaAlAkhirah',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhuAlQadah',
  'dhuAlHijjah',
] as const;

export function getHijriMonthName(t: TFunction, month: number): string {
  return t(`calendar.months.${MONTH_KEYS[month - 1]}`);
}

/** Formats `27 Ramadan 1448`. */
export function formatHijriDate(
  t: TFunction,
  { year, month, day }: HijriDate,
): string {
  return t('calendar.hijriDate', {
    day,
    month: getHijriMonthName(t, month),
    year,
  });
}

/** Formats `Rajab – Sha’ban 1448`, without repeating a month or a year. */
export function formatHijriMonthRange(
  t: TFunction,
  first: HijriDate,
  last: HijriDate,
): string {
  const firstMonthName = getHijriMonthName(t, first.month);
  const rangeEnd = `${getHijriMonthName(t, last.month)} ${last.year}`;
  if (first.year !== last.year) {
    return `${firstMonthName} ${first.year} – ${rangeEnd}`;
  }
  return first.month === last.month
    ? rangeEnd
    : `${firstMonthName} – ${rangeEnd}`;
}
