import { DAYS_PER_WEEK } from '../calendar/weeks';
import type { Language } from '../i18n/language';
import { formatDate, type FormatLocale } from '../time/format';
import { getWidgetLabels } from './labels';
import type { Timetable, TimetableDay } from './timetable';
import {
  NO_ROW_INDEX,
  type CountdownDay,
  type CountdownEntry,
  type CountdownTimeline,
} from './types';

const UPCOMING_DAY_COUNT = 4;
const FASTING_TIMES = ['imsak', 'maghrib'] as const;

/** The widget shows the sky of the time that it counts down to. */
const SKIES = { imsak: 'fajr', maghrib: 'maghrib' } as const;

type FastingLabels = Record<(typeof FASTING_TIMES)[number], string>;

function buildDays(
  days: TimetableDay[],
  labels: FastingLabels,
  locale: FormatLocale,
): CountdownDay[] {
  // Intl calls are slow on Hermes, so only one week is formatted.
  const weekdays = days
    .slice(0, DAYS_PER_WEEK)
    .map(day => formatDate(day.times.date, 'weekday', locale));
  const weekdayRows = days.map(({ clockTimes }, index) => ({
    label: weekdays[index % DAYS_PER_WEEK],
    time: `${clockTimes.imsak} – ${clockTimes.maghrib}`,
  }));
  return days.map((day, index) => ({
    date: `${weekdayRows[index].label} · ${day.hijriDate}`,
    rows: FASTING_TIMES.map(name => ({
      label: labels[name],
      time: day.clockTimes[name],
    })),
    upcomingRows: weekdayRows.slice(index + 1, index + 1 + UPCOMING_DAY_COUNT),
  }));
}

/** Counts down to imsak, then to iftar. From iftar on, all times are the next day's. */
export function buildFastingTimeline(
  timetable: Timetable,
  language: Language,
  locale: FormatLocale,
): Omit<CountdownTimeline, 'link'> {
  const labels = getWidgetLabels(language).fastingTimes;
  const entries: CountdownEntry[] = [];
  let start = timetable.start;

  timetable.days.forEach((day, dayIndex) => {
    const { times, clockTimes } = day;
    const isEstimated =
      'fajr' in times.estimates || 'maghrib' in times.estimates;
    const summary = `${labels.imsak} ${clockTimes.imsak}\n${labels.maghrib} ${clockTimes.maghrib}`;
    for (const name of FASTING_TIMES) {
      const end = Math.min(times[name], timetable.end);
      if (start < end) {
        entries.push({
          start,
          end,
          city: timetable.getCityLabel(isEstimated),
          next: timetable.createTarget(day, name, labels[name]),
          summary,
          sky: SKIES[name],
          dayIndex,
          currentRowIndex: NO_ROW_INDEX,
        });
        start = end;
      }
    }
  });

  return { days: buildDays(timetable.days, labels, locale), entries };
}
