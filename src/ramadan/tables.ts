import * as v from 'valibot';
import { isoDateSchema, timestampSchema } from '../storage/fieldSchemas';
import { defineDocument, keepNewerRow, type Table } from '../storage/table';

/** Outside Ramadan, `fasted` is a voluntary fast. */
export const FAST_STATUSES = [
  'fasted',
  'madeUp',
  'toMakeUp',
  'unmarked',
] as const;
export const MAX_OWED_DAY_COUNT = 9999;

const fastingDaySchema = v.object({
  date: isoDateSchema,
  /** A removed mark is stored as `unmarked`, so that an older export cannot restore it. */
  status: v.picklist(FAST_STATUSES),
  updatedAt: timestampSchema,
});

const owedFastsSchema = v.object({
  dayCount: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(MAX_OWED_DAY_COUNT),
  ),
  updatedAt: timestampSchema,
});

const eidGreetingSchema = v.object({ dismissedEidId: v.nullable(v.string()) });

export type FastStatus = (typeof FAST_STATUSES)[number];
export type FastingDay = v.InferOutput<typeof fastingDaySchema>;

export const fastingDaysTable: Table<FastingDay> = {
  name: 'fastingDays',
  loading: 'onDemand',
  schema: fastingDaySchema,
  getId: day => day.date,
  merge: keepNewerRow,
};

/** Days owed from earlier years, which have no row in `fastingDaysTable`. */
export const owedFastsDocument = defineDocument<
  v.InferOutput<typeof owedFastsSchema>
>({
  name: 'owedFasts',
  schema: owedFastsSchema,
  defaultValue: { dayCount: 0, updatedAt: '1970-01-01T00:00:00.000Z' },
  merge: keepNewerRow,
});

export const eidGreetingDocument = defineDocument<
  v.InferOutput<typeof eidGreetingSchema>
>({
  name: 'eidGreeting',
  schema: eidGreetingSchema,
  defaultValue: { dismissedEidId: null },
});

export const RAMADAN_TABLES: Table[] = [
  fastingDaysTable,
  owedFastsDocument,
  eidGreetingDocument,
];
