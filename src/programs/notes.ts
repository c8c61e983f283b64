import { createSelector } from '@reduxjs/toolkit';
import { getTranslator } from '../i18n/i18n';
import { openDraft } from '../journal/drafts';
import { loadJournal, saveEntry } from '../journal/entries';
import { isBlank } from '../journal/entryText';
import { selectEntries } from '../journal/selectors';
import { selectLanguage } from '../settings/selectors';
import type { AppThunk, RootState } from '../state/types';
import type { ProgramDay, UserProgram } from './selectors';

const GRATITUDE_PROGRAM_ID = 'gratitude';

export type SaveNoteResult = 'saved' | 'empty' | 'tooLong' | 'failed';

/** The fields that tie a journal draft or entry to a program day. */
export function getNoteTarget(
  program: UserProgram,
  day: ProgramDay,
): { programDayRef: string; textId: string } {
  return { programDayRef: `${program.id}:${day.dayIndex}`, textId: day.textId };
}

/** The saved notes of one day, from every run. Show them only inside a `JournalGate`. */
export const selectNotes = createSelector(
  [selectEntries, (_: RootState, programDayRef: string) => programDayRef],
  (entries, programDayRef) =>
    entries.filter(entry => entry.programDayRef === programDayRef),
);

/** Saves the draft of `day` as a journal entry. The draft is kept unless the result is `saved`. */
export function saveNote(
  program: UserProgram,
  day: ProgramDay,
): AppThunk<Promise<SaveNoteResult>> {
  return async (dispatch, getState) => {
    // The load is queued behind pending draft writes, so the last keystroke is included.
    if (!(await dispatch(loadJournal()))) {
      // An unreadable journal shows no note field, and must not block the program.
      return 'empty';
    }
    const draft = dispatch(openDraft(getNoteTarget(program, day)));
    if (isBlank(draft.body)) {
      return 'empty';
    }
    const language = selectLanguage(getState());
    const defaultTitle = getTranslator(language)('programs.programAndDay', {
      program: program.titles[language],
      dayIndex: day.dayIndex,
    });
    const result = await dispatch(
      saveEntry({
        ...draft,
        title: isBlank(draft.title) ? defaultTitle : draft.title,
        type: program.id === GRATITUDE_PROGRAM_ID ? 'gratitude' : draft.type,
      }),
    );
    if (result === 'invalid') {
      return 'tooLong';
    }
    return result === 'saved' ? 'saved' : 'failed';
  };
}
