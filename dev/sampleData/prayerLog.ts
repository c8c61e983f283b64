import type { DailyPrayer, PrayerLogDay } from '../../src/prayerLog/tables';
import type { IsoDate } from '../../src/time/isoDate';

export function createSampleLogDay(
  date: IsoDate,
  prayers: DailyPrayer[],
  { isExcused = false } = {},
): PrayerLogDay {
  return { date, prayers, isExcused, updatedAt: `${date}T05:00:00.000Z` };
}
