import {
  completeDay,
  createProgress,
  type ProgramProgress,
} from '../../src/programs/progress';
import { addDays, listDates, type IsoDate } from '../../src/time/isoDate';

/** Progress with `completedCount` days done on consecutive dates up to `lastDate`. */
export function createSampleProgress(
  programId: string,
  completedCount: number,
  lastDate: IsoDate = '2027-01-14',
): ProgramProgress {
  const firstDate = addDays(lastDate, 1 - completedCount);
  return listDates(firstDate, completedCount).reduce(
    (progress, date, index) =>
      completeDay(progress, index + 1, Date.parse(`${date}T09:00:00Z`), date),
    createProgress(programId),
  );
}
