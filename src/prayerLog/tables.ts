import * as v from 'valibot';
import { PRAYER_NAMES } from '../prayer/types';
import { isoDateSchema, timestampSchema } from '../storage/fieldSchemas';
import { keepNewerRow, type Table } from '../storage/table';

export const DAILY_PRAYERS = PRAYER_NAMES.filter(name => name !== 'sunrise');

const prayerLogDaySchema = v.object({
  /** The `date` of the PrayerDay, also for an Isha after midnight. */
  date: isoDateSchema,
  prayers: v.array(v.picklist(DAILY_PRAYERS)),
  isExcused: v.boolean(),
  updatedAt: timestampSchema,
});

export type DailyPrayer = (typeof DAILY_PRAYERS)[number];
export type PrayerLogDay = v.InferOutput<typeof prayerLogDaySchema>;

export const prayerLogTable: Table<PrayerLogDay> = {
  name: 'prayerLog',
  loading: 'onDemand',
  schema: prayerLogDaySchema,
  getId: day => day.date,
  merge: keepNewerRow,
};

export const PRAYER_LOG_TABLES: Table[] = [prayerLogTable];
