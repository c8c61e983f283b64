import type { Language } from '../i18n/language';
import { PRAYER_NAMES, type Method } from '../prayer/types';
import { listPrayerLabels } from './labels';
import type { Timetable } from './timetable';
import {
  NO_ROW_INDEX,
  type CountdownEntry,
  type CountdownTimeline,
} from './types';

/** A new entry starts at each of the six times and at the city's midnight. */
export function buildPrayerTimeline(
  timetable: Timetable,
  language: Language,
  method: Method,
): Omit<CountdownTimeline, 'link'> {
  const { days } = timetable;
  const labels = listPrayerLabels(language, method);
  const hasEstimates = days.map(
    day => Object.keys(day.times.estimates).length > 0,
  );
  const times = days.flatMap((day, dayIndex) =>
    PRAYER_NAMES.map((name, rowIndex) => ({
      name,
      dayIndex,
      rowIndex,
      target: timetable.createTarget(day, name, labels[rowIndex]),
    })),
  );

  const entries: CountdownEntry[] = [];
  let start = timetable.start;
  let dayIndex = 0;
  let nextIndex = 0;
  while (start < timetable.end) {
    while (days[dayIndex + 1].start <= start) {
      dayIndex += 1;
    }
    while (times[nextIndex].target.at <= start) {
      nextIndex += 1;
    }
    const previous = times[nextIndex - 1];
    const next = times[nextIndex];
    const end = Math.min(next.target.at, days[dayIndex + 1].start);
    entries.push({
      start,
      end,
      city: timetable.getCityLabel(
        hasEstimates[dayIndex] || hasEstimates[next.dayIndex],
      ),
      next: next.target,
      summary: next.target.time,
      sky: previous.name,
      dayIndex,
      currentRowIndex:
        previous.dayIndex === dayIndex ? previous.rowIndex : NO_ROW_INDEX,
    });
    start = end;
  }

  return {
    days: days.map(day => ({
      date: day.hijriDate,
      rows: PRAYER_NAMES.map((name, rowIndex) => ({
        label: labels[rowIndex],
        time: day.clockTimes[name],
      })),
      upcomingRows: [],
    })),
    entries,
  };
}
