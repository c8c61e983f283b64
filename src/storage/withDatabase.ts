import type { KeyValueDatabase } from '../services/storageService';
import type { ThunkContext } from '../state/types';
import { getDatabaseName, type Table } from './table';

/** Runs `task` with exclusive access to the database of `table`. */
export function withDatabase<Result>(
  { services, taskQueue }: ThunkContext,
  table: Table,
  task: (database: KeyValueDatabase) => Promise<Result>,
): Promise<Result> {
  const name = getDatabaseName(table);
  return taskQueue.run(`database/${name}`, () =>
    task(services.storage.openDatabase(name)),
  );
}
