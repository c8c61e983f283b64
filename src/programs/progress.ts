import * as v from 'valibot';
import { PROGRAM_DAY_COUNT } from '../library/bundleSchema';
import {
  idSchema,
  isoDateSchema,
  timestampSchema,
} from '../storage/fieldSchemas';
import { countDaysBetween, type IsoDate } from '../time/isoDate';
import type { Instant } from '../time/units';

/** Travelling west can move the device's date back by this many days. */
const MAX_DATE_ROLLBACK_DAYS = 1;

export const dayIndexSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(PROGRAM_DAY_COUNT),
);

export const progressSchema = v.object({
  programId: idSchema,
  /** When day 1 of the current run was completed. */
  startedAt: v.nullable(timestampSchema),
  completedDays: v.pipe(
    v.array(dayIndexSchema),
    v.everyItem((dayIndex, index) => dayIndex === index + 1),
  ),
  lastCompletedAt: v.nullable(timestampSchema),
  /** The device's date at `lastCompletedAt`; a later change of zone does not move it. */
  lastCompletedDate: v.nullable(isoDateSchema),
  state: v.picklist(['not_started', 'active', 'completed']),
  /** Absent during the first run. */
  wasRestarted: v.optional(v.boolean()),
});

export type ProgramProgress = v.InferOutput<typeof progressSchema>;

export type DayStatus = 'completed' | 'available' | 'tomorrow' | 'upcoming';

export function createProgress(programId: string): ProgramProgress {
  return {
    programId,
    startedAt: null,
    completedDays: [],
    lastCompletedAt: null,
    lastCompletedDate: null,
    state: 'not_started',
  };
}

/** Returns the first day that is not completed, or the last day if all are. */
export function getCurrentDayIndex(progress: ProgramProgress): number {
  return Math.min(progress.completedDays.length + 1, PROGRAM_DAY_COUNT);
}

/**
 * A `lastCompletedDate` more than MAX_DATE_ROLLBACK_DAYS after `today` came
 * from a wrong clock. It is ignored, or it would block the program until then.
 */
function hasCompletedDayToday(
  { lastCompletedDate }: ProgramProgress,
  today: IsoDate,
): boolean {
  if (lastCompletedDate === null) {
    return false;
  }
  const daysAhead = countDaysBetween(today, lastCompletedDate);
  return daysAhead >= 0 && daysAhead <= MAX_DATE_ROLLBACK_DAYS;
}

export function getDayStatus(
  progress: ProgramProgress,
  dayIndex: number,
  today: IsoDate,
): DayStatus {
  if (progress.completedDays.includes(dayIndex)) {
    return 'completed';
  }
  if (dayIndex !== getCurrentDayIndex(progress)) {
    return 'upcoming';
  }
  return hasCompletedDayToday(progress, today) ? 'tomorrow' : 'available';
}

/** Returns `progress` itself unless `dayIndex` is available on `today`. */
export function completeDay(
  progress: ProgramProgress,
  dayIndex: number,
  now: Instant,
  today: IsoDate,
): ProgramProgress {
  if (getDayStatus(progress, dayIndex, today) !== 'available') {
    return progress;
  }
  const timestamp = new Date(now).toISOString();
  return {
    ...progress,
    startedAt: progress.startedAt ?? timestamp,
    completedDays: [...progress.completedDays, dayIndex],
    lastCompletedAt: timestamp,
    lastCompletedDate: today,
    state: dayIndex === PROGRAM_DAY_COUNT ? 'completed' : 'active',
  };
}

/** Keeps the last completion, so that the limit of one day per date still holds. */
export function resetProgress(progress: ProgramProgress): ProgramProgress {
  return {
    ...progress,
    startedAt: null,
    completedDays: [],
    state: 'not_started',
    wasRestarted: true,
  };
}

/** Sorts the most recent completion first, and progress without one last. */
export function compareByRecency(
  first: ProgramProgress,
  second: ProgramProgress,
): number {
  return getLastCompletedInstant(second) - getLastCompletedInstant(first);
}

function getLastCompletedInstant(progress: ProgramProgress): Instant {
  return progress.lastCompletedAt ? Date.parse(progress.lastCompletedAt) : 0;
}

/**
 * Returns the run with the later completion; `stored` on a tie. A first run, such as
 * one begun on a new phone before the import, yields to a further, unfinished one.
 */
export function mergeProgress(
  stored: ProgramProgress,
  imported: ProgramProgress,
): ProgramProgress {
  const isImportedNewer = compareByRecency(stored, imported) > 0;
  const shouldResumeImported =
    !stored.wasRestarted &&
    imported.state === 'active' &&
    imported.completedDays.length > stored.completedDays.length;
  return isImportedNewer || shouldResumeImported ? imported : stored;
}
