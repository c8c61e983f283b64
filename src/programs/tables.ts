import type { Table } from '../storage/table';
import {
  dailyCompletionsSchema,
  mergeCompletions,
  type DailyCompletions,
} from './completions';
import {
  mergeProgress,
  progressSchema,
  type ProgramProgress,
} from './progress';

/** The current run of each program. */
export const programProgressTable: Table<ProgramProgress> = {
  name: 'programProgress',
  loading: 'atLaunch',
  schema: progressSchema,
  getId: progress => progress.programId,
  merge: mergeProgress,
};

/** Every completed day, one row per date. Restarting a program leaves it unchanged. */
export const programCompletionsTable: Table<DailyCompletions> = {
  name: 'programCompletions',
  loading: 'onDemand',
  schema: dailyCompletionsSchema,
  getId: row => row.date,
  merge: mergeCompletions,
};

export const PROGRAM_TABLES: Table[] = [
  programProgressTable,
  programCompletionsTable,
];
