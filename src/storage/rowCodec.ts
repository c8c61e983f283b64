import * as v from 'valibot';
import type { Table } from './table';

export const STORAGE_FORMAT_VERSION = 1;

export type DecodeFailure = 'invalid' | 'newerFormat';

type DecodeResult<Row> = { row: Row } | { failure: DecodeFailure };

const envelopeSchema = v.object({
  format: v.number(),
  data: v.optional(v.unknown()),
});

/** Throws if `row` fails the table's schema, so that what is written can be read. */
export function encodeRow<Row>(table: Table<Row>, row: Row): string {
  return JSON.stringify({
    format: STORAGE_FORMAT_VERSION,
    data: v.parse(table.schema, row),
  });
}

export function decodeRow<Row>(
  table: Table<Row>,
  rawValue: string,
): DecodeResult<Row> {
  try {
    const { format, data } = v.parse(envelopeSchema, JSON.parse(rawValue));
    return format > STORAGE_FORMAT_VERSION
      ? { failure: 'newerFormat' }
      : { row: v.parse(table.schema, data) };
  } catch {
    return { failure: 'invalid' };
  }
}
