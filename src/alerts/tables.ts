import * as v from 'valibot';
import { PRAYER_NAMES } from '../prayer/types';
import { defineDocument, type Table } from '../storage/table';
import type { Instant } from '../time/units';

export const PRAYER_LEAD_MINUTES = [0, 5, 10, 15] as const;
export const SUHOOR_LEAD_MINUTES = [30, 45, 60, 90, 120] as const;

const prayerAlertSchema = v.object({
  enabled: v.boolean(),
  silent: v.boolean(),
});

const alertSettingsSchema = v.object({
  prayers: v.object(v.entriesFromList(PRAYER_NAMES, prayerAlertSchema)),
  notifyLeadMin: v.picklist(PRAYER_LEAD_MINUTES),
  dailyMessageEnabled: v.boolean(),
  /** `HH:mm` on the device's clock. */
  dailyMessageTime: v.pipe(v.string(), v.isoTime()),
  holyNightsEnabled: v.boolean(),
  /** Minutes before imsak; `null` disables the alert. */
  suhoorLeadMin: v.nullable(v.picklist(SUHOOR_LEAD_MINUTES)),
});

export type PrayerAlert = v.InferOutput<typeof prayerAlertSchema>;
export type AlertSettings = v.InferOutput<typeof alertSettingsSchema>;

const DISABLED: PrayerAlert = { enabled: false, silent: false };

export const alertSettingsDocument = defineDocument<AlertSettings>({
  name: 'alertSettings',
  schema: alertSettingsSchema,
  defaultValue: {
    prayers: {
      fajr: DISABLED,
      sunrise: DISABLED,
      dhuhr: DISABLED,
      asr: DISABLED,
      maghrib: DISABLED,
      isha: DISABLED,
    },
    notifyLeadMin: 0,
    dailyMessageEnabled: false,
    dailyMessageTime: '08:00',
    holyNightsEnabled: false,
    suhoorLeadMin: null,
  },
  merge: (_, imported) => imported,
});

/** The trigger time of each scheduled or recently delivered alert, by alert id. */
export type TriggerTimes = Record<string, Instant>;

/** The system keeps no record of a delivered alert, so this one prevents a repeat. */
export const scheduledAlertsDocument = defineDocument<{
  triggerTimes: TriggerTimes;
}>({
  name: 'scheduledAlerts',
  schema: v.object({ triggerTimes: v.record(v.string(), v.number()) }),
  defaultValue: { triggerTimes: {} },
});

export const ALERT_TABLES: Table[] = [
  alertSettingsDocument,
  scheduledAlertsDocument,
];
