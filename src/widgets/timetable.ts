import { toHijri } from '../calendar/hijri';
import { getTranslator } from '../i18n/i18n';
import { getCityName } from '../places/cityName';
import { calculatePrayerDay } from '../prayer/calculatePrayerDay';
import {
  PRAYER_NAMES,
  type PrayerConfig,
  type PrayerDay,
} from '../prayer/types';
import { formatClockTime } from '../time/format';
import { addDays, listDates } from '../time/isoDate';
import { getZonedInstant } from '../time/timeZone';
import type { Instant } from '../time/units';
import { createHijriDateFormatter } from './batchFormatters';
import { getWidgetLabels } from './labels';
import type { WidgetInputs } from './selectors';
import { SNAPSHOT_DAY_COUNT, type CountdownTarget } from './types';

const TIME_NAMES = ['imsak', ...PRAYER_NAMES] as const;

type TimeName = (typeof TIME_NAMES)[number];

export interface TimetableDay {
  /** The city's midnight. */
  start: Instant;
  times: PrayerDay;
  clockTimes: Record<TimeName, string>;
  hijriDate: string;
}

/** What the Prayer Time and Fasting timelines share, calculated and formatted once. */
export interface Timetable {
  start: Instant;
  end: Instant;
  /** Includes the day before `start` and the day from `end`, whose times can cross midnight. */
  days: TimetableDay[];
  getCityLabel(isEstimated: boolean): string;
  createTarget(
    day: TimetableDay,
    name: TimeName,
    label: string,
  ): CountdownTarget;
}

export function buildTimetable(
  config: PrayerConfig,
  { cityDate, language, locale }: WidgetInputs,
): Timetable {
  const { beforeClockTime, estimated } = getWidgetLabels(language);
  const { timeZone } = config.city;
  const city = getCityName(config.city, language);
  const estimatedCity = `${city} · ${estimated}`;
  const formatHijriDate = createHijriDateFormatter(getTranslator(language));

  const dates = listDates(addDays(cityDate, -1), SNAPSHOT_DAY_COUNT + 2);
  const days = dates.map((date): TimetableDay => {
    const times = calculatePrayerDay(date, config);
    const clockTimes = {} as TimetableDay['clockTimes'];
    for (const name of TIME_NAMES) {
      clockTimes[name] = formatClockTime(times[name], timeZone, locale);
    }
    return {
      start: getZonedInstant(date, 0, timeZone),
      times,
      clockTimes,
      hijriDate: formatHijriDate(toHijri(date, config.hijri)),
    };
  });

  return {
    start: days[1].start,
    end: days[days.length - 1].start,
    days,
    getCityLabel: isEstimated => (isEstimated ? estimatedCity : city),
    createTarget: (day, name, label) => ({
      name: label,
      at: day.times[name],
      time: `${beforeClockTime} ${day.clockTimes[name]}`,
    }),
  };
}
