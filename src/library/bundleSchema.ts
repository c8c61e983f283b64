import * as v from 'valibot';
import { isoDateSchema } from '../storage/fieldSchemas';
import { parseSource, SURAH_COUNT } from './source';

const MAX_STRING_LENGTH = 3000;
const MAX_MOODS_PER_TEXT = 3;
const MIN_REFLECTION_WORDS = 80;
const MAX_REFLECTION_WORDS = 150;
export const PROGRAM_DAY_COUNT = 7;

export const MAX_BUNDLE_BYTES = 5_000_000;
export const SCHEDULE_DAYS_PER_MONTH = 30;
export const SCHEDULE_DAY_COUNT = 12 * SCHEDULE_DAYS_PER_MONTH;

function createIntegerSchema(
  min: number,
  max: number,
): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function countWords(text: string): number {
  return text.trim().split(/\s+/).length;
}

const contentIdSchema = v.pipe(
  v.string(),
  v.regex(
    /^[a-z][a-z\d-]{0,59}$/,
    'must be up to 60 lowercase letters, digits and hyphens',
  ),
);

const proseSchema = v.pipe(
  v.string(),
  v.regex(/\S/, 'must not be empty'),
  v.maxLength(MAX_STRING_LENGTH),
);

const reflectionSchema = v.pipe(
  proseSchema,
  v.check(
    text =>
      countWords(text) >= MIN_REFLECTION_WORDS &&
      countWords(text) <= MAX_REFLECTION_WORDS,
    ({ input }) =>
      `has ${countWords(input)} words; expected ${MIN_REFLECTION_WORDS} to ${MAX_REFLECTION_WORDS}`,
  ),
);

export const sourceSchema = v.pipe(
  v.string(),
  v.check(
    source => parseSource(source) !== undefined,
    'must have the form "2:255", "94:5-6" or "bukhari:5641"',
  ),
);

const localizedSchema = v.object({
  tr: proseSchema,
  en: proseSchema,
  de: proseSchema,
});

const moodSchema = v.object({
  id: contentIdSchema,
  labels: localizedSchema,
  icon: contentIdSchema,
  order: createIntegerSchema(1, 100),
  dhikrId: contentIdSchema,
});

export const textSchema = v.object({
  id: contentIdSchema,
  kind: v.picklist(['verse', 'hadith']),
  arabic: proseSchema,
  translations: localizedSchema,
  source: sourceSchema,
  moodIds: v.pipe(
    v.array(contentIdSchema),
    v.maxLength(
      MAX_MOODS_PER_TEXT,
      ({ received }) =>
        `has ${received} moods; the limit is ${MAX_MOODS_PER_TEXT}`,
    ),
  ),
  premium: v.boolean(),
  daily: v.boolean(),
  modelTranslated: v.boolean(),
});

const supplicationSchema = v.object({
  id: contentIdSchema,
  source: sourceSchema,
  text: v.object({ ar: proseSchema, ...localizedSchema.entries }),
  modelTranslated: v.boolean(),
});

const dhikrPhraseSchema = v.object({
  ...supplicationSchema.entries,
  count: v.optional(createIntegerSchema(1, 1000)),
});

const programDaySchema = v.object({
  dayIndex: createIntegerSchema(1, PROGRAM_DAY_COUNT),
  textId: contentIdSchema,
  titles: localizedSchema,
  reflection: v.object({
    tr: reflectionSchema,
    en: reflectionSchema,
    de: reflectionSchema,
  }),
  task: localizedSchema,
});

const programSchema = v.object({
  id: contentIdSchema,
  titles: localizedSchema,
  summaries: localizedSchema,
  premium: v.boolean(),
  days: v.pipe(
    v.array(programDaySchema),
    v.length(PROGRAM_DAY_COUNT),
    v.checkItems(
      (day, index) => day.dayIndex === index + 1,
      'dayIndex must count up from 1',
    ),
  ),
});

const eventSchema = v.object({
  id: contentIdSchema,
  kind: v.picklist(['holy_night', 'festival', 'religious_day']),
  hijriMonth: createIntegerSchema(1, 12),
  /** A holy night begins at the sunset before this day. */
  hijriDay: createIntegerSchema(1, 30),
  /** Moves the event from `hijriDay` to the Friday on or after it, or to the day before it. */
  rule: v.optional(v.picklist(['firstFriday', 'dayBefore'])),
  names: localizedSchema,
  descriptions: localizedSchema,
});

const diyanetMonthSchema = v.object({
  // The Umm al-Qura table covers the years 1300 to 1600.
  year: createIntegerSchema(1301, 1599),
  month: createIntegerSchema(1, 12),
  start: isoDateSchema,
});

const helplineSchema = v.object({
  country: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  kind: v.picklist(['helpline', 'emergency']),
  name: v.optional(proseSchema),
  phone: v.pipe(v.string(), v.regex(/^\+?\d[\d ]{1,19}$/)),
});

/** Shapes and ranges. `validateBundle` adds the rules that span entries. */
export const bundleSchema = v.object({
  formatVersion: v.literal(1),
  version: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
  /** Tanzil's terms require its notice in every file that holds its text. */
  quranNotice: proseSchema,
  moods: v.pipe(v.array(moodSchema), v.nonEmpty()),
  texts: v.array(textSchema),
  /** Index 0 is surah 1. */
  surahNames: v.pipe(v.array(localizedSchema), v.length(SURAH_COUNT)),
  supplications: v.array(supplicationSchema),
  supplicationSchedule: v.object({
    /** The index is (hijriMonth - 1) * 30 + hijriDay - 1. */
    byDayOfYearHijri: v.pipe(
      v.array(contentIdSchema),
      v.length(SCHEDULE_DAY_COUNT),
    ),
    byEventId: v.record(contentIdSchema, contentIdSchema),
    iftar: contentIdSchema,
  }),
  dhikr: v.object({
    phrases: v.array(dhikrPhraseSchema),
    afterPrayer: v.pipe(v.array(contentIdSchema), v.nonEmpty()),
  }),
  programs: v.array(programSchema),
  events: v.array(eventSchema),
  /** The months that Diyanet starts on another date than Umm al-Qura. */
  diyanetMonths: v.array(diyanetMonthSchema),
  helplines: v.array(helplineSchema),
});

export type ContentBundle = v.InferOutput<typeof bundleSchema>;
export type Mood = v.InferOutput<typeof moodSchema>;
export type LibraryText = v.InferOutput<typeof textSchema>;
export type Supplication = v.InferOutput<typeof supplicationSchema>;
export type Program = v.InferOutput<typeof programSchema>;
export type CalendarEvent = v.InferOutput<typeof eventSchema>;
export type Helpline = v.InferOutput<typeof helplineSchema>;

export interface BundleIssue {
  /** A dot path into the bundle, such as `texts.12.moodIds`. */
  path: string;
  cause: string;
}
