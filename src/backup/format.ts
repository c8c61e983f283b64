import type { Table } from '../storage/table';

/** The value of `app` that identifies an export file. */
export const APP_ID = 'ferah';

/** 10,000 entries of 5,000 two-byte characters and ten years of logs take about 110 MB. */
export const MAX_IMPORT_MEGABYTES = 120;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

/** What a UTF-8 decoder substitutes for invalid bytes. An export holds it only escaped. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export type ExportedTable = Required<Table>;

export function isExportedTable(table: Table): table is ExportedTable {
  return table.merge !== undefined;
}
