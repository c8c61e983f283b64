import { MINUTES_PER_DAY } from './sun';
import type { DayMinutes, MethodDay } from './types';

export type TwilightPrayer = 'fajr' | 'isha';

export function getNightLength({ sunrise, maghrib }: DayMinutes): number {
  return MINUTES_PER_DAY + sunrise - maghrib;
}

/** Sets `prayer` of `day` to a seventh of the night before sunrise or after Maghrib. */
export function applySeventhOfNight(
  day: MethodDay,
  prayer: TwilightPrayer,
): void {
  const { minutes, estimates } = day;
  const seventh = getNightLength(minutes) / 7;
  minutes[prayer] =
    prayer === 'fajr' ? minutes.sunrise - seventh : minutes.maghrib + seventh;
  estimates[prayer] = 'seventhOfNight';
}

/** Sets Asr of `day` halfway between Dhuhr and Maghrib. */
export function applyMidpointAsr({ minutes, estimates }: MethodDay): void {
  minutes.asr = (minutes.dhuhr + minutes.maghrib) / 2;
  estimates.asr = 'noAsrShadow';
}
