import { MINUTE_MS } from '../time/units';

/** Converts `HH:mm` to minutes from 0 to 1439. */
export function parseTimeOfDay(time: string): number {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/** Adds `minutes` to an `HH:mm` time, wrapping at midnight. */
export function addMinutesToTime(time: string, minutes: number): string {
  const date = new Date((parseTimeOfDay(time) + minutes) * MINUTE_MS);
  return date.toISOString().slice(11, 16);
}
