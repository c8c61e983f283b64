import * as v from 'valibot';
import { defineDocument, type Table } from '../storage/table';

export const CALENDAR_SOURCES = ['diyanet', 'ummalqura'] as const;
export const ADJUSTMENT_DAY_OPTIONS = [-1, 0, 1] as const;

const calendarSettingsSchema = v.object({
  source: v.picklist(CALENDAR_SOURCES),
  /** Added to the Hijri date: -1 makes every month and event start a day later. */
  adjustmentDays: v.picklist(ADJUSTMENT_DAY_OPTIONS),
  /** True once the user has set either field. Until then, `source` follows the prayer method. */
  isCustomized: v.boolean(),
});

export type CalendarSettings = v.InferOutput<typeof calendarSettingsSchema>;

export const calendarSettingsDocument = defineDocument<CalendarSettings>({
  name: 'calendarSettings',
  schema: calendarSettingsSchema,
  // The source matches the default prayer method.
  defaultValue: { source: 'diyanet', adjustmentDays: 0, isCustomized: false },
  merge: (_, imported) => imported,
});

export const CALENDAR_TABLES: Table[] = [calendarSettingsDocument];
