import {
  SCHEDULE_DAY_COUNT,
  SCHEDULE_DAYS_PER_MONTH,
  type ContentBundle,
  type LibraryText,
  type Supplication,
} from '../../src/library/bundleSchema';
import { getTextId, parseVerseRange } from '../../src/library/source';
import { ContentError } from './contentError';
import { getQuranPassage } from './quran';
import type {
  BlockedVerses,
  HadithEntry,
  ScheduleFile,
  SupplicationEntry,
  VerseEntry,
} from './sourceSchemas';

export function convertVerse(
  { source, moods, premium, daily }: VerseEntry,
  blockedVerses: BlockedVerses,
): LibraryText {
  const { ar, ...translations } = getQuranPassage(source, blockedVerses);
  return {
    id: getTextId(source),
    kind: 'verse',
    arabic: ar,
    translations,
    source,
    moodIds: moods,
    premium,
    daily,
    modelTranslated: false,
  };
}

export function convertHadith({
  source,
  moods,
  premium,
  ar,
  ...translations
}: HadithEntry): LibraryText {
  return {
    id: getTextId(source),
    kind: 'hadith',
    arabic: ar,
    translations,
    source,
    moodIds: moods,
    premium,
    daily: false,
    modelTranslated: true,
  };
}

export function convertSupplication(
  { id, source, excerpt, ar, tr, en, de }: SupplicationEntry,
  blockedVerses: BlockedVerses,
): Supplication {
  if (parseVerseRange(source)) {
    if (ar || tr || en || de) {
      throw new ContentError(
        'a Quran source takes no ar, tr, en or de; use excerpt',
      );
    }
    const text = getQuranPassage(source, blockedVerses, excerpt);
    return { id, source, text, modelTranslated: false };
  }
  if (excerpt || !ar || !tr || !en || !de) {
    throw new ContentError(
      'a hadith source needs ar, tr, en and de, and takes no excerpt',
    );
  }
  return { id, source, text: { ar, tr, en, de }, modelTranslated: true };
}

/** A month with its own list uses it; the other days rotate through the remaining ids. */
export function convertSchedule(
  { events, months, iftar, occasionOnly }: ScheduleFile,
  supplicationIds: string[],
): ContentBundle['supplicationSchedule'] {
  const unknownId = occasionOnly.find(id => !supplicationIds.includes(id));
  if (unknownId !== undefined) {
    throw new ContentError(`occasionOnly: unknown supplication "${unknownId}"`);
  }
  const generalIds = supplicationIds.filter(id => !occasionOnly.includes(id));
  const byDayOfYearHijri = Array.from(
    { length: SCHEDULE_DAY_COUNT },
    (_, dayIndex) => {
      const monthIds =
        months[Math.floor(dayIndex / SCHEDULE_DAYS_PER_MONTH) + 1];
      return monthIds
        ? monthIds[(dayIndex % SCHEDULE_DAYS_PER_MONTH) % monthIds.length]
        : generalIds[dayIndex % generalIds.length];
    },
  );
  return { byDayOfYearHijri, byEventId: events, iftar };
}
