import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { formatHijriDate } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import { findAdjacentDay } from '../../prayer/adjacentDay';
import {
  getFastingLabel,
  getPrayerLabel,
  listAdjustmentNotes,
} from '../../prayer/labels';
import {
  PRAYER_NAMES,
  type Method,
  type PrayerConfig,
  type PrayerDay,
  type PrayerName,
  type PrayerSettings,
} from '../../prayer/types';
import {
  formatDate,
  formatMinuteOfDay,
  getClockTimeParts,
  type FormatLocale,
} from '../../time/format';
import type { IsoDate } from '../../time/isoDate';
import { getZonedMinuteOfDay } from '../../time/timeZone';

const MARKS = ['estimated', 'nextDay', 'previousDay'] as const;

type Mark = (typeof MARKS)[number];

export const MARK_SYMBOLS: Record<Mark, string> = {
  estimated: '≈',
  nextDay: '+1',
  previousDay: '−1',
};

export interface TimetableTime {
  name: PrayerName | 'imsak';
  label: string;
  /** The clock time without AM or PM, as printed timetables have it. */
  digits: string;
  /** The full clock time, followed by its marks in words. */
  description: string;
  marks: Mark[];
}

/** One day's display strings, shared by the grid and the stacked layout. */
export interface TimetableRow {
  isToday: boolean;
  shortDate: string;
  longDate: string;
  shortHijriDate: string;
  longHijriDate: string;
  /** Starts with imsak only if that differs from Fajr. */
  times: TimetableTime[];
}

/** Memoized, since every cell of a column has the same label. */
const getTimeLabel = weakMapMemoize(
  (t: TFunction, name: TimetableTime['name'], method: Method): string => {
    if (name === 'imsak') {
      return t('prayer.imsak');
    }
    const label = getPrayerLabel(t, name, method);
    const fastingLabel = getFastingLabel(t, name, method);
    return fastingLabel ? `${label} (${fastingLabel})` : label;
  },
);

function createTimetableTime(
  t: TFunction,
  name: TimetableTime['name'],
  day: PrayerDay,
  { city, method }: PrayerConfig,
  locale: FormatLocale,
): TimetableTime {
  const minuteOfDay = getZonedMinuteOfDay(day[name], city.timeZone);
  const adjacentDay = findAdjacentDay(day[name], day.date, city.timeZone);
  const marks: Mark[] = [];
  if (day.estimates[name === 'imsak' ? 'fajr' : name]) {
    marks.push('estimated');
  }
  if (adjacentDay) {
    marks.push(adjacentDay);
  }
  return {
    name,
    label: getTimeLabel(t, name, method),
    digits: getClockTimeParts(minuteOfDay, locale).digits,
    description: [
      formatMinuteOfDay(minuteOfDay, locale),
      ...marks.map(mark => t(`prayer.${mark}`)),
    ].join(', '),
    marks,
  };
}

export function createTimetableRows(
  t: TFunction,
  days: PrayerDay[],
  today: IsoDate,
  config: PrayerConfig,
  locale: FormatLocale,
): TimetableRow[] {
  const shortMonthNames = Object.values(
    t('prayer.month.shortHijriMonths', { returnObjects: true }),
  );
  return days.map(day => {
    const isToday = day.date === today;
    const longDate = formatDate(day.date, 'weekdayDayMonth', locale);
    const dayOfMonth = Number(day.date.slice(-2));
    const hijriDate = toHijri(day.date, config.hijri);
    const names =
      day.imsak === day.fajr
        ? PRAYER_NAMES
        : (['imsak', ...PRAYER_NAMES] as const);
    return {
      isToday,
      shortDate: `${dayOfMonth} ${formatDate(day.date, 'weekdayShort', locale)}`,
      longDate: isToday ? `${t('common.today')}, ${longDate}` : longDate,
      shortHijriDate: `${hijriDate.day} ${shortMonthNames[hijriDate.month - 1]}`,
      longHijriDate: formatHijriDate(t, hijriDate),
      times: names.map(name =>
        createTimetableTime(t, name, day, config, locale),
      ),
    };
  });
}

/** Names the `settings` that move a time and explains each mark that occurs in `rows`. */
export function formatLegend(
  t: TFunction,
  rows: TimetableRow[],
  settings: PrayerSettings,
): string {
  const usedMarks = rows.flatMap(row => row.times.flatMap(time => time.marks));
  const explanations = MARKS.filter(mark => usedMarks.includes(mark)).map(
    mark => `${MARK_SYMBOLS[mark]} ${t(`prayer.${mark}`)}`,
  );
  const methodLabel = t('prayer.month.method', {
    method: t(`prayer.methods.${settings.method}`),
  });
  const madhabNotes =
    settings.madhab === 'hanafi'
      ? [`${t('prayer.names.asr')}: ${t('prayer.madhabs.hanafi')}`]
      : [];
  return [
    methodLabel,
    ...madhabNotes,
    ...listAdjustmentNotes(t, settings),
    ...explanations,
  ].join(' · ');
}
