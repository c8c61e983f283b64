import * as v from 'valibot';
import { splitIntoBatches } from '../storage/batches';
import { timestampSchema } from '../storage/fieldSchemas';
import { STORAGE_FORMAT_VERSION } from '../storage/rowCodec';
import type { Table } from '../storage/table';
import {
  APP_ID,
  isExportedTable,
  REPLACEMENT_CHARACTER,
  type ExportedTable,
} from './format';
import {
  createProgressTracker,
  type AdvanceProgress,
  type ProgressListener,
} from './progress';

export interface TableRows {
  table: ExportedTable;
  /** Valid rows with distinct ids. */
  rows: unknown[];
}

export interface ParsedExport {
  exportedAt: string;
  tables: TableRows[];
  unreadableCount: number;
}

export type ParseFailure =
  | { failure: 'damaged' | 'foreign' | 'newerFormat' | 'wrongEncoding' }
  | {
      failure: 'invalidRow';
      table: Table;
      rowIndex: number;
      fieldPath: string | null;
    };

const APP_ID_PATTERN = new RegExp(`"app"\\s*:\\s*"${APP_ID}"`);

const identitySchema = v.object({ app: v.literal(APP_ID) });

const newerFormatSchema = v.object({
  format: v.pipe(v.number(), v.gtValue(STORAGE_FORMAT_VERSION)),
});

const envelopeSchema = v.object({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
  exportedAt: timestampSchema,
  tables: v.record(v.string(), v.array(v.unknown())),
  unreadableValues: v.optional(v.array(v.unknown()), []),
});

type Envelope = v.InferOutput<typeof envelopeSchema>;

function parseEnvelope(fileText: string): Envelope | ParseFailure {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return {
      failure: text === '' || APP_ID_PATTERN.test(text) ? 'damaged' : 'foreign',
    };
  }
  if (!v.is(identitySchema, json)) {
    return { failure: 'foreign' };
  }
  if (v.is(newerFormatSchema, json)) {
    return { failure: 'newerFormat' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return { failure: 'wrongEncoding' };
  }
  const result = v.safeParse(envelopeSchema, json);
  return result.success ? result.output : { failure: 'damaged' };
}

async function parseRows(
  table: ExportedTable,
  values: unknown[],
  advanceProgress: AdvanceProgress,
): Promise<TableRows | ParseFailure> {
  const rowsById = new Map<string, unknown>();
  for (const batch of splitIntoBatches([...values.entries()])) {
    for (const [rowIndex, value] of batch) {
      const result = v.safeParse(table.schema, value, { abortEarly: true });
      if (!result.success) {
        const fieldPath = v.getDotPath(result.issues[0]);
        return { failure: 'invalidRow', table, rowIndex, fieldPath };
      }
      const row = result.output;
      const id = table.getId(row);
      rowsById.set(
        id,
        rowsById.has(id) ? table.merge(rowsById.get(id), row) : row,
      );
    }
    await advanceProgress(batch.length);
  }
  return { table, rows: [...rowsById.values()] };
}

/** Validates all of `text`. Tables without `merge`, such as the entitlement, are ignored. */
export async function parseExport(
  text: string,
  tables: readonly Table[],
  onProgress?: ProgressListener,
): Promise<ParsedExport | ParseFailure> {
  const envelope = parseEnvelope(text);
  if ('failure' in envelope) {
    return envelope;
  }
  // A later release may add a table within one format; skipping it would lose its rows.
  const knownNames = new Set(tables.map(table => table.name));
  if (Object.keys(envelope.tables).some(name => !knownNames.has(name))) {
    return { failure: 'newerFormat' };
  }

  const includedTables = tables
    .filter(isExportedTable)
    .filter(table => table.name in envelope.tables);
  const advanceProgress = createProgressTracker(
    includedTables.map(table => envelope.tables[table.name]),
    onProgress,
  );
  const parsedTables: TableRows[] = [];
  for (const table of includedTables) {
    const result = await parseRows(
      table,
      envelope.tables[table.name],
      advanceProgress,
    );
    if ('failure' in result) {
      return result;
    }
    parsedTables.push(result);
  }
  return {
    exportedAt: envelope.exportedAt,
    tables: parsedTables,
    unreadableCount: envelope.unreadableValues.length,
  };
}
