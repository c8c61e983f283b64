import type { GenericSchema } from 'valibot';

/** A set of stored rows, one storage key each. */
export interface Table<Row = unknown> {
  /** Part of every storage key and of the export format: never rename it. */
  name: string;
  /** Tables that grow without bound load on demand, to keep launch fast. */
  loading: 'atLaunch' | 'onDemand';
  schema: GenericSchema<unknown, Row>;
  getId(row: Row): string;
  /**
   * Returns the row to keep when an import holds an id that is already stored.
   * Only tables that define it take part in export and import.
   */
  merge?(stored: Row, imported: Row): Row;
}

/** A table of one row, loaded at launch. */
export interface Document<Value = unknown> extends Table<Value> {
  defaultValue: Value;
}

export const DOCUMENT_ID = 'current';

export function defineDocument<Value>(
  definition: Omit<Document<Value>, 'loading' | 'getId'>,
): Document<Value> {
  return { ...definition, loading: 'atLaunch', getId: () => DOCUMENT_ID };
}

/** A `merge` that keeps the row with the later `updatedAt`. */
export function keepNewerRow<Row extends { updatedAt: string }>(
  stored: Row,
  imported: Row,
): Row {
  return Date.parse(imported.updatedAt) > Date.parse(stored.updatedAt)
    ? imported
    : stored;
}

/** Launch opens one database; each on-demand table has its own. */
export function getDatabaseName(table: Table): string {
  return table.loading === 'atLaunch' ? 'core' : table.name;
}

export function indexRowsById<Row>(
  table: Table<Row>,
  rows: readonly Row[],
): Record<string, Row> {
  return Object.fromEntries(rows.map(row => [table.getId(row), row]));
}
