import type { Instant } from '../time/units';
import {
  cleanText,
  isBlank,
  isWithinLength,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from './entryText';
import type { JournalDraft, JournalEntry } from './tables';

const EDITABLE_FIELDS = ['type', 'title', 'body', 'moodId', 'textId'] as const;

export type DraftChanges = Partial<
  Pick<JournalDraft, (typeof EDITABLE_FIELDS)[number]>
>;

/** Always later than `previous`, so that edits keep their order if the clock is set back. */
export function getNextTimestamp(previous: string, now: Instant): string {
  return new Date(Math.max(now, Date.parse(previous) + 1)).toISOString();
}

export function convertToDraft(entry: JournalEntry): JournalDraft {
  return { ...entry, title: entry.title ?? '' };
}

export function convertToEntry(
  draft: JournalDraft,
  now: Instant,
): JournalEntry {
  return {
    ...draft,
    title: isBlank(draft.title) ? null : cleanText(draft.title),
    body: cleanText(draft.body),
    updatedAt: getNextTimestamp(draft.updatedAt, now),
  };
}

export function canSaveDraft({ title, body }: JournalDraft): boolean {
  return (
    !isBlank(body) &&
    isWithinLength(body, MAX_BODY_LENGTH) &&
    isWithinLength(title, MAX_TITLE_LENGTH)
  );
}

/** `entry` is the saved entry with the id of `draft`, if there is one. */
export function hasUnsavedChanges(
  draft: JournalDraft,
  entry: JournalEntry | undefined,
): boolean {
  if (!entry) {
    return !isBlank(draft.title + draft.body);
  }
  const saved = convertToDraft(entry);
  // An older draft is left over from an interrupted save, or came with an import.
  return (
    Date.parse(draft.updatedAt) > Date.parse(entry.updatedAt) &&
    EDITABLE_FIELDS.some(field => draft[field] !== saved[field])
  );
}
