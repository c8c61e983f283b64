import { alertSettingsDocument } from '../alerts/tables';
import { calendarSettingsDocument } from '../calendar/tables';
import { DHIKR_TABLES } from '../dhikr/tables';
import { journalDrafts, journalEntries } from '../journal/tables';
import { favorites } from '../library/tables';
import { moodDraws } from '../moods/tables';
import { placesDocument } from '../places/tables';
import { prayerSettingsDocument } from '../prayer/tables';
import { PRAYER_LOG_TABLES } from '../prayerLog/tables';
import { programProgressTable } from '../programs/tables';
import { RAMADAN_TABLES } from '../ramadan/tables';
import { settingsDocument } from '../settings/settingsDocument';
import type { Table } from '../storage/table';

/** The groups in which an import is presented, in display order. */
export const CATEGORIES = [
  'entries',
  'drafts',
  'favorites',
  'moods',
  'programs',
  'prayerLog',
  'fasting',
  'dhikr',
  'other',
  'settings',
] as const;

export type Category = (typeof CATEGORIES)[number];

const TABLES_BY_CATEGORY: Partial<Record<Category, readonly Table[]>> = {
  entries: [journalEntries],
  drafts: [journalDrafts],
  favorites: [favorites],
  moods: [moodDraws],
  programs: [programProgressTable],
  prayerLog: PRAYER_LOG_TABLES,
  fasting: RAMADAN_TABLES,
  dhikr: DHIKR_TABLES,
  settings: [
    alertSettingsDocument,
    calendarSettingsDocument,
    placesDocument,
    prayerSettingsDocument,
    settingsDocument,
  ],
};

export function getCategory(table: Table): Category {
  return (
    CATEGORIES.find(category =>
      TABLES_BY_CATEGORY[category]?.includes(table),
    ) ?? 'other'
  );
}
