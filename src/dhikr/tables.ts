import * as v from 'valibot';
import { idSchema, timestampSchema } from '../storage/fieldSchemas';
import { keepNewerRow, type Table } from '../storage/table';

export const MAX_DHIKR_COUNT = 999_999;

const dhikrCountSchema = v.object({
  setId: idSchema,
  /** The taps across all phrases of the set. */
  count: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(MAX_DHIKR_COUNT),
  ),
  updatedAt: timestampSchema,
});

export type DhikrCount = v.InferOutput<typeof dhikrCountSchema>;

export const dhikrCountsTable: Table<DhikrCount> = {
  name: 'dhikrCounts',
  loading: 'atLaunch',
  schema: dhikrCountSchema,
  getId: row => row.setId,
  merge: keepNewerRow,
};

export const DHIKR_TABLES: Table[] = [dhikrCountsTable];
