import { selectDeviceTimeZone } from '../state/deviceSlice';
import type { AppThunk } from '../state/types';
import { updateRow, type WriteThunk } from '../storage/write';
import type { IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/timeZone';
import { mergeCompletions } from './completions';
import { saveNote, type SaveNoteResult } from './notes';
import {
  completeDay,
  createProgress,
  getDayStatus,
  resetProgress,
} from './progress';
import { selectProgramById } from './selectors';
import { programCompletionsTable, programProgressTable } from './tables';

interface MarkDayDoneResult {
  isDone: boolean;
  /** `undefined` if the day was not available. */
  noteResult?: SaveNoteResult;
}

function recordCompletion(
  date: IsoDate,
  programId: string,
  dayIndex: number,
): WriteThunk {
  const row = { date, completions: [{ programId, dayIndex }] };
  return updateRow(programCompletionsTable, date, stored =>
    stored ? mergeCompletions(stored, row) : row,
  );
}

/**
 * Saves the day's note, its completion and the progress, in that order: they
 * share no transaction, and after any failure the day is available for a retry.
 */
export function markDayDone(
  programId: string,
  dayIndex: number,
): AppThunk<Promise<MarkDayDoneResult>> {
  return (dispatch, getState, { services, taskQueue }) =>
    taskQueue.run('programs/markDayDone', async () => {
      const now = services.clock.now();
      const today = getZonedDate(now, selectDeviceTimeZone(getState()));
      const program = selectProgramById(getState(), programId);
      if (
        !program ||
        program.isLocked ||
        getDayStatus(program.progress, dayIndex, today) !== 'available'
      ) {
        return { isDone: false };
      }
      const noteResult = await dispatch(saveNote(program, program.currentDay));
      if (noteResult === 'tooLong' || noteResult === 'failed') {
        return { isDone: false, noteResult };
      }
      const isDone =
        (await dispatch(recordCompletion(today, programId, dayIndex))) &&
        (await dispatch(
          updateRow(
            programProgressTable,
            programId,
            (stored = createProgress(programId)) =>
              completeDay(stored, dayIndex, now, today),
          ),
        ));
      return { isDone, noteResult };
    });
}

/** Notes and recorded completions are kept. */
export function restartProgram(programId: string): WriteThunk {
  return updateRow(
    programProgressTable,
    programId,
    (stored = createProgress(programId)) => resetProgress(stored),
  );
}
