import type { CalendarEvent } from '../library/bundleSchema';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  type IsoDate,
} from '../time/isoDate';
import { fromHijri, toHijri, type HijriConfig } from './hijri';
import { DAYS_PER_WEEK } from './weeks';

const FRIDAY = 5;

export interface EventOccurrence extends CalendarEvent {
  date: IsoDate;
  /** True if the event is a holy night that begins at sunset on `date`. */
  isEve: boolean;
}

function getEventDate(
  event: CalendarEvent,
  hijriYear: number,
  config: HijriConfig,
): IsoDate {
  const date = fromHijri(
    { year: hijriYear, month: event.hijriMonth, day: event.hijriDay },
    config,
  );
  switch (event.rule) {
    case 'firstFriday':
      return addDays(
        date,
        (FRIDAY - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
      );
    case 'dayBefore':
      return addDays(date, -1);
    default:
      return date;
  }
}

/** A holy night has two occurrences, its eve first; any other event has one. */
function listOccurrencesInYear(
  event: CalendarEvent,
  hijriYear: number,
  config: HijriConfig,
): EventOccurrence[] {
  const date = getEventDate(event, hijriYear, config);
  const occurrence = { ...event, date, isEve: false };
  return event.kind === 'holy_night'
    ? [{ ...event, date: addDays(date, -1), isEve: true }, occurrence]
    : [occurrence];
}

/** Returns the occurrences from `firstDate` to `lastDate`, both inclusive. */
export function listEventsInRange(
  firstDate: IsoDate,
  lastDate: IsoDate,
  config: HijriConfig,
  events: readonly CalendarEvent[],
): EventOccurrence[] {
  const firstYear = toHijri(firstDate, config).year;
  // An eve on the last day of a year belongs to an event of the next year.
  const lastYear = toHijri(addDays(lastDate, 1), config).year;
  const occurrences: EventOccurrence[] = [];
  for (let year = firstYear; year <= lastYear; year += 1) {
    for (const event of events) {
      occurrences.push(...listOccurrencesInYear(event, year, config));
    }
  }
  return occurrences.filter(
    ({ date }) => date >= firstDate && date <= lastDate,
  );
}

export function getEventsOnDate(
  date: IsoDate,
  config: HijriConfig,
  events: readonly CalendarEvent[],
): EventOccurrence[] {
  return listEventsInRange(date, date, config, events);
}

function isFestivalContinuation(
  event: CalendarEvent,
  events: readonly CalendarEvent[],
): boolean {
  return (
    event.kind === 'festival' &&
    events.some(
      ({ kind, hijriMonth, hijriDay }) =>
        kind === 'festival' &&
        hijriMonth === event.hijriMonth &&
        hijriDay === event.hijriDay - 1,
    )
  );
}

/**
 * Returns the next start of each event on or after `today`, soonest first.
 * A holy night starts on its eve, and a festival on its first day.
 */
export function listUpcomingEvents(
  today: IsoDate,
  config: HijriConfig,
  events: readonly CalendarEvent[],
): EventOccurrence[] {
  const { year } = toHijri(today, config);
  return events
    .filter(event => !isFestivalContinuation(event, events))
    .map(event => {
      const [startThisYear] = listOccurrencesInYear(event, year, config);
      const [startNextYear] = listOccurrencesInYear(event, year + 1, config);
      return startThisYear.date >= today ? startThisYear : startNextYear;
    })
    .sort((first, second) => countDaysBetween(second.date, first.date));
}
