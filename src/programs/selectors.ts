import { createSelector } from '@reduxjs/toolkit';
import type { Program } from '../library/bundleSchema';
import { selectBundle } from '../library/selectors';
import { selectLimits } from '../premium/selectors';
import { selectDeviceDate } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectRows } from '../storage/selectors';
import {
  compareByRecency,
  createProgress,
  getCurrentDayIndex,
  getDayStatus,
  type DayStatus,
  type ProgramProgress,
} from './progress';
import { programProgressTable } from './tables';

export type ProgramDay = Program['days'][number] & { status: DayStatus };

/** A program with the user's progress and access applied, for the device's date. */
export interface UserProgram extends Program {
  days: ProgramDay[];
  /** The first day that is not completed, or the last day if all are. */
  currentDay: ProgramDay;
  progress: ProgramProgress;
  isLocked: boolean;
}

export const selectPrograms = createSelector(
  [
    selectBundle,
    (state: RootState) => selectRows(state, programProgressTable),
    selectLimits,
    selectDeviceDate,
  ],
  (bundle, progressById, limits, today): UserProgram[] =>
    bundle.programs.map(program => {
      const progress = progressById[program.id] ?? createProgress(program.id);
      const days = program.days.map(day => ({
        ...day,
        status: getDayStatus(progress, day.dayIndex, today),
      }));
      return {
        ...program,
        days,
        currentDay: days[getCurrentDayIndex(progress) - 1],
        progress,
        isLocked: program.premium && !limits.premiumPrograms,
      };
    }),
);

export function selectProgramById(
  state: RootState,
  programId: string,
): UserProgram | undefined {
  return selectPrograms(state).find(program => program.id === programId);
}

/** The most recently advanced unlocked program, preferring one with an available day. */
export const selectActiveProgram = createSelector(
  [selectPrograms],
  (programs): UserProgram | undefined => {
    const activePrograms = programs
      .filter(
        program => program.progress.state === 'active' && !program.isLocked,
      )
      .sort((first, second) =>
        compareByRecency(first.progress, second.progress),
      );
    return (
      activePrograms.find(
        program => program.currentDay.status === 'available',
      ) ?? activePrograms[0]
    );
  },
);
