import type { KeyValueDatabase } from '../services/storageService';
import type { AppThunk } from '../state/types';
import { splitIntoBatches } from '../storage/batches';
import {
  filterTableKeys,
  readTable,
  type UnreadableValue,
} from '../storage/readRows';
import { STORAGE_FORMAT_VERSION } from '../storage/rowCodec';
import type { Table } from '../storage/table';
import { withDatabase } from '../storage/withDatabase';
import { APP_ID, isExportedTable, REPLACEMENT_CHARACTER } from './format';
import {
  createProgressTracker,
  type AdvanceProgress,
  type ProgressListener,
} from './progress';

interface SerializedData {
  /** JSON text, about one batch of rows per chunk. */
  chunks: string[];
  unreadableValues: UnreadableValue[];
}

/** Returns the contents of a JSON array, with each item on its own line. */
function serializeItems(items: unknown[], indentWidth: number): string {
  return items
    .map(item => `\n${' '.repeat(indentWidth)}${JSON.stringify(item)}`)
    .join(',')
    .replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function serializeHeader(exportedAt: string): string {
  return [
    '{',
    `  "app": "${APP_ID}",`,
    `  "format": ${STORAGE_FORMAT_VERSION},`,
    `  "exportedAt": "${exportedAt}",`,
    '  "tables": {',
  ].join('\n');
}

function serializeFooter(unreadableValues: UnreadableValue[]): string {
  return `\n  },\n  "unreadableValues": [${serializeItems(unreadableValues, 4)}\n  ]\n}\n`;
}

async function listKeys(
  database: KeyValueDatabase,
  table: Table,
): Promise<string[]> {
  return filterTableKeys(table, await database.getAllKeys()).sort();
}

async function serializeRows(
  database: KeyValueDatabase,
  table: Table,
  advanceProgress: AdvanceProgress,
): Promise<SerializedData> {
  const chunks: string[] = [];
  const unreadableValues: UnreadableValue[] = [];
  for (const keys of splitIntoBatches(await listKeys(database, table))) {
    const contents = await readTable(database, table, keys);
    const rows = Object.values(contents.rows);
    if (rows.length > 0) {
      const separator = chunks.length > 0 ? ',' : '';
      chunks.push(separator + serializeItems(rows, 6));
    }
    unreadableValues.push(...contents.unreadableValues);
    await advanceProgress(keys.length);
  }
  return { chunks, unreadableValues };
}

/** Reads from storage, since the state holds only loaded rows. Rejects if keys cannot be listed. */
export function serializeExport(
  tables: readonly Table[],
  exportedAt: string,
  onProgress?: ProgressListener,
): AppThunk<Promise<SerializedData>> {
  return async (_dispatch, _getState, context) => {
    const exportedTables = tables.filter(isExportedTable);
    const keyLists = await Promise.all(
      exportedTables.map(table =>
        withDatabase(context, table, database => listKeys(database, table)),
      ),
    );
    const advanceProgress = createProgressTracker(keyLists, onProgress);

    const chunks = [serializeHeader(exportedAt)];
    let unreadableValues: UnreadableValue[] = [];
    for (const [index, table] of exportedTables.entries()) {
      const rows = await withDatabase(context, table, database =>
        serializeRows(database, table, advanceProgress),
      );
      const separator = index > 0 ? ',' : '';
      chunks.push(
        `${separator}\n    "${table.name}": [`,
        ...rows.chunks,
        '\n    ]',
      );
      unreadableValues = unreadableValues.concat(rows.unreadableValues);
    }
    chunks.push(serializeFooter(unreadableValues));
    return { chunks, unreadableValues };
  };
}
