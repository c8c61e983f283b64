import type { Estimates, PrayerName } from '../types';

/** Minutes after 00:00 UTC of the solar day; may be below 0 or above 1440. */
export type DayMinutes = Record<PrayerName, number>;

/** A method's result before rounding and the user's adjustments. */
export interface MethodDay {
  minutes: DayMinutes;
  estimates: Estimates;
}
