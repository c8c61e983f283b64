import * as v from 'valibot';
import {
  idSchema,
  isoDateSchema,
  timestampSchema,
} from '../storage/fieldSchemas';
import { defineDocument, keepNewerRow, type Table } from '../storage/table';
import {
  isWithinLength,
  MAX_BODY_LENGTH,
  MAX_DRAFT_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from './entryText';

export const ENTRY_TYPES = ['thought', 'prayer', 'gratitude'] as const;

const entrySchema = v.object({
  id: idSchema,
  type: v.picklist(ENTRY_TYPES),
  title: v.nullable(
    v.pipe(
      v.string(),
      v.check(title => isWithinLength(title, MAX_TITLE_LENGTH)),
    ),
  ),
  body: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check(body => isWithinLength(body, MAX_BODY_LENGTH)),
  ),
  moodId: v.nullable(idSchema),
  textId: v.nullable(idSchema),
  /** Set on the note of a program day. */
  programDayRef: v.nullable(idSchema),
  /** The device's date when the entry was written. No change of zone moves it. */
  date: isoDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const draftTextSchema = v.pipe(v.string(), v.maxLength(MAX_DRAFT_TEXT_LENGTH));

const draftSchema = v.object({
  ...entrySchema.entries,
  title: draftTextSchema,
  body: draftTextSchema,
});

export type EntryType = (typeof ENTRY_TYPES)[number];
export type JournalEntry = v.InferOutput<typeof entrySchema>;

/** An entry as typed. It has the id of its entry, so saving it twice makes one entry. */
export type JournalDraft = v.InferOutput<typeof draftSchema>;

export const journalEntries: Table<JournalEntry> = {
  name: 'journalEntries',
  loading: 'onDemand',
  schema: entrySchema,
  getId: entry => entry.id,
  merge: keepNewerRow,
};

export const journalDrafts: Table<JournalDraft> = {
  name: 'journalDrafts',
  loading: 'onDemand',
  schema: draftSchema,
  getId: draft => draft.id,
  merge: keepNewerRow,
};

export const journalLock = defineDocument<{ isEnabled: boolean }>({
  name: 'journalLock',
  schema: v.object({ isEnabled: v.boolean() }),
  defaultValue: { isEnabled: false },
});

export const lastExport = defineDocument<{ exportedAt: string | null }>({
  name: 'lastExport',
  schema: v.object({ exportedAt: v.nullable(timestampSchema) }),
  defaultValue: { exportedAt: null },
});

/** The lock follows what it covers, so an interrupted "Delete all data" exposes nothing. */
export const JOURNAL_TABLES: Table[] = [
  journalDrafts,
  journalEntries,
  lastExport,
  journalLock,
];
