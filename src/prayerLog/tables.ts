import * as v from 'valibot';
import { PRAYER_NAMES } from '../prayer/types';
import { isoDateSchema } from '../storage/fieldSchemas';
import type { Table } from '../storage/table';

export const DAILY_PRAYERS = PRAYER_NAMES.filter(name => name !== 'sunrise');

const prayerLogDaySchema = v.object({
  /** The `date` of the PrayerDay, also for an Isha after midnight. */
  date: isoDateSchema,
  prayers: v.array(v.picklist(DAILY_PRAYERS)),
  isExcused: v.boolean(),
});

export type DailyPrayer = (typeof DAILY_PRAYERS)[number];
export type PrayerLogDay = v.InferOutput<typeof prayerLogDaySchema>;

export const prayerLogTable: Table<PrayerLogDay> = {
  name: 'prayerLog',
  loading: 'onDemand',
  schema: prayerLogDaySchema,
  getId: day => day.date,
  // A union: on the day of a phone change, each phone holds some of the checks.
  merge: (stored, imported) => ({
    date: stored.date,
    prayers: DAILY_PRAYERS.filter(
      prayer =>
        stored.prayers.includes(prayer) || imported.prayers.includes(prayer),
    ),
    isExcused: stored.isExcused || imported.isExcused,
  }),
};

export const PRAYER_LOG_TABLES: Table[] = [prayerLogTable];
