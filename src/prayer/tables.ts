import * as v from 'valibot';
import { defineDocument, type Table } from '../storage/table';
import { MADHABS, METHODS, PRAYER_NAMES, type PrayerSettings } from './types';

export const MAX_ADJUSTMENT_MINUTES = 30;

const adjustmentSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(-MAX_ADJUSTMENT_MINUTES),
  v.maxValue(MAX_ADJUSTMENT_MINUTES),
);

export const prayerSettingsDocument = defineDocument<PrayerSettings>({
  name: 'prayerSettings',
  schema: v.object({
    method: v.picklist(METHODS),
    madhab: v.picklist(MADHABS),
    adjustments: v.object(v.entriesFromList(PRAYER_NAMES, adjustmentSchema)),
  }),
  defaultValue: {
    method: 'diyanet',
    madhab: 'shafi',
    adjustments: { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  },
  merge: (_, imported) => imported,
});

export const PRAYER_TABLES: Table[] = [prayerSettingsDocument];
