import { padTwoDigits } from '../text/padTwoDigits';
import type { IsoDate } from './isoDate';
import { getZonedMinuteOfDay } from './timeZone';
import { SECOND_MS, type Instant } from './units';

export interface FormatLocale {
  /** BCP 47 tag: the interface language with the device's region. */
  tag: string;
  uses24HourClock: boolean;
}

export interface ClockTimeParts {
  digits: string;
  /** `undefined` on a 24-hour clock. */
  dayPeriod?: string;
}

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const dateFormatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  date: IsoDate,
  style: DateStyle,
  locale: FormatLocale,
): string {
  const cacheKey = `${locale.tag} ${style}`;
  let formatter = dateFormatters.get(cacheKey);
  if (!formatter) {
    // Some regions (SA, TH, IR) default to another calendar. Hermes on iOS reads it from the tag.
    formatter = new Intl.DateTimeFormat(`${locale.tag}-u-ca-gregory`, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    dateFormatters.set(cacheKey, formatter);
  }
  return formatter.format(new Date(`${date}T12:00:00Z`));
}

export function getClockTimeParts(
  minuteOfDay: number,
  locale: FormatLocale,
): ClockTimeParts {
  const hour = Math.floor(minuteOfDay / 60);
  const minuteDigits = padTwoDigits(minuteOfDay % 60);
  if (locale.uses24HourClock) {
    return { digits: `${padTwoDigits(hour)}:${minuteDigits}` };
  }
  const [am, pm] = locale.tag.startsWith('tr') ? ['ÖÖ', 'ÖS'] : ['AM', 'PM'];
  return {
    digits: `${hour % 12 || 12}:${minuteDigits}`,
    dayPeriod: hour < 12 ? am : pm,
  };
}

/** Formats a wall-clock time as `18:05` or `6:05 PM`. */
export function formatMinuteOfDay(
  minuteOfDay: number,
  locale: FormatLocale,
): string {
  const { digits, dayPeriod } = getClockTimeParts(minuteOfDay, locale);
  return dayPeriod ? `${digits}\u00A0${dayPeriod}` : digits;
}

export function formatClockTime(
  instant: Instant,
  timeZone: string,
  locale: FormatLocale,
): string {
  return formatMinuteOfDay(getZonedMinuteOfDay(instant, timeZone), locale);
}

/** Formats `hh:mm:ss`. Rounds up, so zero never shows before the target. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
  ]
    .map(padTwoDigits)
    .join(':');
}
