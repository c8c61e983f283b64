import { ALERT_TABLES } from '../alerts/tables';
import { BACKUP_TABLES } from '../backup/tables';
import { CALENDAR_TABLES } from '../calendar/tables';
import { DHIKR_TABLES } from '../dhikr/tables';
import { JOURNAL_TABLES } from '../journal/tables';
import { LIBRARY_TABLES } from '../library/tables';
import { MOOD_TABLES } from '../moods/tables';
import { PLACE_TABLES } from '../places/tables';
import { PRAYER_TABLES } from '../prayer/tables';
import { PRAYER_LOG_TABLES } from '../prayerLog/tables';
import { PREMIUM_TABLES } from '../premium/tables';
import { PROGRAM_TABLES } from '../programs/tables';
import { RAMADAN_TABLES } from '../ramadan/tables';
import { settingsDocument } from '../settings/settingsDocument';
import type { Table } from '../storage/table';

/** Launch, export, import and "Delete all data" all work from this list. */
export const ALL_TABLES: readonly Table[] = [
  ...JOURNAL_TABLES,
  ...PROGRAM_TABLES,
  ...MOOD_TABLES,
  ...LIBRARY_TABLES,
  ...PRAYER_LOG_TABLES,
  ...RAMADAN_TABLES,
  ...DHIKR_TABLES,
  ...ALERT_TABLES,
  ...PREMIUM_TABLES,
  ...BACKUP_TABLES,
  ...CALENDAR_TABLES,
  ...PRAYER_TABLES,
  ...PLACE_TABLES,
  settingsDocument,
];
