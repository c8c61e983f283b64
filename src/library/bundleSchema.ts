import * as v from 'valibot';

const nonEmptyString = v.pipe(v.string(), v.nonEmpty());

const localizedSchema = v.object({
  tr: nonEmptyString,
  en: nonEmptyString,
  de: nonEmptyString,
});

const moodSchema = v.object({
  id: nonEmptyString,
  labels: localizedSchema,
  icon: nonEmptyString,
  order: v.number(),
  dhikrId: nonEmptyString,
});

const textSchema = v.object({
  id: nonEmptyString,
  kind: v.picklist(['verse', 'hadith']),
  arabic: nonEmptyString,
  translations: localizedSchema,
  source: nonEmptyString,
  moodIds: v.array(nonEmptyString),
  premium: v.boolean(),
  daily: v.boolean(),
  modelTranslated: v.boolean(),
});

const supplicationSchema = v.object({
  id: nonEmptyString,
  source: nonEmptyString,
  text: v.object({ ar: nonEmptyString, ...localizedSchema.entries }),
  modelTranslated: v.boolean(),
});

const dhikrPhraseSchema = v.object({
  ...supplicationSchema.entries,
  count: v.optional(v.number()),
});

const programSchema = v.object({
  id: nonEmptyString,
  titles: localizedSchema,
  summaries: localizedSchema,
  premium: v.boolean(),
  days: v.array(
    v.object({
      dayIndex: v.number(),
      textId: nonEmptyString,
      titles: localizedSchema,
      reflection: localizedSchema,
      task: localizedSchema,
    }),
  ),
});

const eventSchema = v.object({
  id: nonEmptyString,
  kind: v.picklist(['holy_night', 'festival', 'religious_day']),
  hijriMonth: v.number(),
  /** A holy night begins at the sunset before this day. */
  hijriDay: v.number(),
  /** Moves the event from `hijriDay` to the Friday on or after it, or to the day before it. */
  rule: v.optional(v.picklist(['firstFriday', 'dayBefore'])),
  names: localizedSchema,
  descriptions: localizedSchema,
});

const helplineSchema = v.object({
  country: nonEmptyString,
  kind: v.picklist(['helpline', 'emergency']),
  name: v.optional(nonEmptyString),
  phone: nonEmptyString,
});

export const bundleSchema = v.object({
  formatVersion: v.literal(1),
  version: v.number(),
  moods: v.array(moodSchema),
  texts: v.array(textSchema),
  /** Index 0 is surah 1. */
  surahNames: v.array(localizedSchema),
  supplications: v.array(supplicationSchema),
  supplicationSchedule: v.object({
    /** 360 ids; the index is (hijriMonth - 1) * 30 + hijriDay - 1. */
    byDayOfYearHijri: v.array(nonEmptyString),
    byEventId: v.record(v.string(), nonEmptyString),
    iftar: nonEmptyString,
  }),
  dhikr: v.object({
    phrases: v.array(dhikrPhraseSchema),
    afterPrayer: v.array(nonEmptyString),
  }),
  programs: v.array(programSchema),
  events: v.array(eventSchema),
  /** The months that Diyanet starts on another date than Umm al-Qura. */
  diyanetMonths: v.array(
    v.object({ year: v.number(), month: v.number(), start: nonEmptyString }),
  ),
  helplines: v.array(helplineSchema),
});

export type ContentBundle = v.InferOutput<typeof bundleSchema>;
export type Mood = v.InferOutput<typeof moodSchema>;
export type LibraryText = v.InferOutput<typeof textSchema>;
export type Supplication = v.InferOutput<typeof supplicationSchema>;
export type DhikrPhrase = v.InferOutput<typeof dhikrPhraseSchema>;
export type Program = v.InferOutput<typeof programSchema>;
export type CalendarEvent = v.InferOutput<typeof eventSchema>;
export type Helpline = v.InferOutput<typeof helplineSchema>;
