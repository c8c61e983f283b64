import * as v from 'valibot';
import { sourceSchema } from '../../src/library/bundleSchema';

// These schemas catch misspelled and missing fields. validateBundle checks the values.

const flagSchema = v.optional(v.boolean(), false);
const idsSchema = v.array(v.string());
const trimmedSchema = v.pipe(v.string(), v.trim());
const languageFields = {
  tr: trimmedSchema,
  en: trimmedSchema,
  de: trimmedSchema,
};
const localizedSchema = v.strictObject(languageFields);
const wordNumberSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const phraseBoundsSchema = v.strictObject({
  from: v.string(),
  to: v.optional(v.string()),
});

const excerptSchema = v.strictObject({
  ar: v.strictObject({
    fromWord: wordNumberSchema,
    toWord: v.optional(wordNumberSchema),
  }),
  tr: phraseBoundsSchema,
  en: phraseBoundsSchema,
  de: phraseBoundsSchema,
});

export const verseEntrySchema = v.strictObject({
  source: sourceSchema,
  moods: v.optional(idsSchema, []),
  premium: flagSchema,
  daily: flagSchema,
});

export const hadithEntrySchema = v.strictObject({
  source: sourceSchema,
  moods: v.optional(idsSchema, []),
  premium: flagSchema,
  ar: trimmedSchema,
  ...languageFields,
});

/** A Quran source takes an optional `excerpt`; a hadith source takes the four wordings. */
export const supplicationEntrySchema = v.strictObject({
  id: v.string(),
  source: sourceSchema,
  excerpt: v.optional(excerptSchema),
  ...v.partial(v.object({ ar: trimmedSchema, ...languageFields })).entries,
});

export const dhikrPhraseEntrySchema = v.strictObject({
  ...supplicationEntrySchema.entries,
  count: v.optional(v.number()),
});

export const dhikrFileSchema = v.strictObject({
  phrases: v.array(v.unknown()),
  afterPrayer: idsSchema,
  moods: v.record(v.string(), v.string()),
});

export const scheduleFileSchema = v.strictObject({
  events: v.record(v.string(), v.string()),
  months: v.record(
    v.pipe(
      v.string(),
      v.regex(/^([1-9]|1[0-2])$/, 'must be a month from 1 to 12'),
    ),
    v.pipe(idsSchema, v.nonEmpty(), v.maxLength(30)),
  ),
  iftar: v.string(),
  occasionOnly: idsSchema,
});

export const programFileSchema = v.strictObject({
  id: v.string(),
  premium: flagSchema,
  titles: localizedSchema,
  summaries: localizedSchema,
  days: v.array(v.unknown()),
});

export const programDayEntrySchema = v.strictObject({
  source: sourceSchema,
  titles: localizedSchema,
  reflection: localizedSchema,
  task: localizedSchema,
});

export const moodEntrySchema = v.strictObject({
  id: v.string(),
  icon: v.string(),
  labels: localizedSchema,
});

export const eventEntrySchema = v.strictObject({
  id: v.string(),
  kind: v.string(),
  hijriMonth: v.number(),
  hijriDay: v.number(),
  rule: v.optional(v.string()),
  names: localizedSchema,
  descriptions: localizedSchema,
});

export const helplineEntrySchema = v.strictObject({
  country: v.string(),
  kind: v.string(),
  name: v.optional(v.string()),
  phone: v.string(),
  verifiedAt: v.pipe(v.string(), v.url()),
});

export const versionFileSchema = v.strictObject({ version: v.number() });

export const blockedVersesFileSchema = v.record(
  v.string(),
  v.record(v.string(), v.array(v.number())),
);

export type BlockedVerses = v.InferOutput<typeof blockedVersesFileSchema>;
export type Excerpt = v.InferOutput<typeof excerptSchema>;
export type HadithEntry = v.InferOutput<typeof hadithEntrySchema>;
export type ScheduleFile = v.InferOutput<typeof scheduleFileSchema>;
export type SupplicationEntry = v.InferOutput<typeof supplicationEntrySchema>;
export type VerseEntry = v.InferOutput<typeof verseEntrySchema>;
