import type { KeyValueDatabase } from '../services/storageService';
import { splitIntoBatches } from './batches';
import { decodeRow, type DecodeFailure } from './rowCodec';
import type { Table } from './table';

/** Appended to a key that holds an unreadable value, to write beside it. */
const SUCCESSOR_SUFFIX = '#';

export interface UnreadableValue {
  key: string;
  reason: DecodeFailure | 'readFailed';
  /** `null` if the read itself failed. */
  rawValue: string | null;
}

export interface TableContents<Row> {
  rows: Record<string, Row>;
  unreadableValues: UnreadableValue[];
}

interface RowSlot<Row> {
  /** A key that is empty or holds `row`; never one with an unreadable value. */
  key: string;
  row: Row | undefined;
}

type RawValues = Partial<Record<string, string | null>>;

/** One bad value fails its whole batch, so retry key by key. Failed keys are omitted. */
async function readAvailableValues(
  database: KeyValueDatabase,
  keys: string[],
): Promise<RawValues> {
  try {
    return await database.getMany(keys);
  } catch {
    const results = await Promise.all(
      keys.map(key => database.getMany([key]).catch(() => ({}))),
    );
    return Object.assign({}, ...results);
  }
}

export function filterTableKeys(table: Table, keys: string[]): string[] {
  return keys.filter(key => key.startsWith(`${table.name}/`));
}

/** Reads the rows of `table` among `allKeys`, the keys of its database. Calls `onProgress` between batches. */
export async function readTable<Row>(
  database: KeyValueDatabase,
  table: Table<Row>,
  allKeys: string[],
  onProgress?: (fraction: number) => void,
): Promise<TableContents<Row>> {
  const contents: TableContents<Row> = { rows: {}, unreadableValues: [] };
  const batches = splitIntoBatches(filterTableKeys(table, allKeys));
  for (const [batchIndex, keys] of batches.entries()) {
    if (batchIndex > 0) {
      onProgress?.(batchIndex / batches.length);
    }
    const rawValues = await readAvailableValues(database, keys);
    for (const key of keys) {
      const rawValue = rawValues[key] ?? null;
      const result =
        rawValue === null
          ? { failure: 'readFailed' as const }
          : decodeRow(table, rawValue);
      if ('row' in result) {
        contents.rows[table.getId(result.row)] = result.row;
      } else {
        contents.unreadableValues.push({
          key,
          reason: result.failure,
          rawValue,
        });
      }
    }
  }
  return contents;
}

async function readSlotsAtKeys<Row>(
  database: KeyValueDatabase,
  table: Table<Row>,
  keys: string[],
): Promise<RowSlot<Row>[]> {
  const rawValues: RawValues = await database.getMany(keys);
  const slots: RowSlot<Row>[] = [];
  for (const key of keys) {
    const rawValue = rawValues[key] ?? null;
    const result =
      rawValue === null ? { row: undefined } : decodeRow(table, rawValue);
    if ('row' in result) {
      slots.push({ key, row: result.row });
    } else {
      slots.push(
        ...(await readSlotsAtKeys(database, table, [key + SUCCESSOR_SUFFIX])),
      );
    }
  }
  return slots;
}

/** Returns, for each of `ids` in order, its stored row and the key that is safe to write. */
export async function readSlots<Row>(
  database: KeyValueDatabase,
  table: Table<Row>,
  ids: string[],
): Promise<RowSlot<Row>[]> {
  const slots: RowSlot<Row>[] = [];
  const rowKeys = ids.map(id => `${table.name}/${encodeURIComponent(id)}`);
  for (const keys of splitIntoBatches(rowKeys)) {
    slots.push(...(await readSlotsAtKeys(database, table, keys)));
  }
  return slots;
}
