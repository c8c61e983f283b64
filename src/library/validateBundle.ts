import * as v from 'valibot';
import { LANGUAGES } from '../i18n/language';
import {
  bundleSchema,
  type BundleIssue,
  type ContentBundle,
} from './bundleSchema';
import { checkDiyanetMonths } from './checkDiyanetMonths';
import { getTextId, listVerseKeys, parseSource } from './source';

/** What a widget shows without truncation. */
const MAX_DAILY_LENGTH = 200;

type Issues = Generator<BundleIssue>;

type ValidationResult = { bundle: ContentBundle } | { issues: BundleIssue[] };

function listIds(entries: readonly { id: string }[]): string[] {
  return entries.map(entry => entry.id);
}

function* checkUniqueKeys(bundle: ContentBundle): Issues {
  const keysByPath = {
    moods: listIds(bundle.moods),
    texts: listIds(bundle.texts),
    supplications: listIds(bundle.supplications),
    'dhikr.phrases': listIds(bundle.dhikr.phrases),
    'dhikr.afterPrayer': bundle.dhikr.afterPrayer,
    programs: listIds(bundle.programs),
    events: listIds(bundle.events),
    diyanetMonths: bundle.diyanetMonths.map(
      ({ year, month }) => `${year}-${month}`,
    ),
    helplines: bundle.helplines.map(helpline => helpline.country),
  };
  for (const [path, keys] of Object.entries(keysByPath)) {
    const seenKeys = new Set<string>();
    for (const [index, key] of keys.entries()) {
      if (seenKeys.has(key)) {
        yield { path: `${path}.${index}`, cause: `duplicate entry "${key}"` };
      }
      seenKeys.add(key);
    }
  }
}

function* checkTexts({ texts, moods }: ContentBundle): Issues {
  const moodIds = listIds(moods);
  for (const [index, text] of texts.entries()) {
    const path = `texts.${index}`;
    if (
      text.id !== getTextId(text.source) ||
      text.kind !== parseSource(text.source)?.kind
    ) {
      yield {
        path,
        cause: `id or kind does not match source "${text.source}"`,
      };
    }
    for (const moodId of text.moodIds.filter(id => !moodIds.includes(id))) {
      yield { path, cause: `unknown mood "${moodId}"` };
    }
  }
}

function* checkVerseOverlaps({ texts }: ContentBundle): Issues {
  const sourcesByVerseKey = new Map<string, string>();
  for (const [index, { source }] of texts.entries()) {
    for (const verseKey of listVerseKeys(source)) {
      const otherSource = sourcesByVerseKey.get(verseKey);
      if (otherSource !== undefined && otherSource !== source) {
        yield {
          path: `texts.${index}`,
          cause: `overlaps "${otherSource}" at verse ${verseKey}`,
        };
      }
      sourcesByVerseKey.set(verseKey, source);
    }
  }
}

function* checkDailyVerses({ texts }: ContentBundle): Issues {
  if (!texts.some(text => text.daily)) {
    yield { path: 'texts', cause: 'no verse has daily: true' };
  }
  for (const [index, text] of texts.entries()) {
    if (!text.daily) {
      continue;
    }
    const path = `texts.${index}`;
    if (text.premium || text.kind !== 'verse') {
      yield { path, cause: 'a daily text must be a verse and not Premium' };
    }
    for (const language of LANGUAGES) {
      const { length } = text.translations[language];
      if (length > MAX_DAILY_LENGTH) {
        yield {
          path,
          cause: `daily verse has ${length} characters in "${language}"; the limit is ${MAX_DAILY_LENGTH}`,
        };
      }
    }
  }
}

function* checkMoods({ moods, texts, dhikr }: ContentBundle): Issues {
  for (const [index, mood] of moods.entries()) {
    if (!texts.some(text => !text.premium && text.moodIds.includes(mood.id))) {
      yield { path: `moods.${index}`, cause: 'has no free text' };
    }
    if (!listIds(dhikr.phrases).includes(mood.dhikrId)) {
      yield {
        path: `moods.${index}.dhikrId`,
        cause: `unknown dhikr phrase "${mood.dhikrId}"`,
      };
    }
  }
}

function* checkAfterPrayerDhikr({ dhikr }: ContentBundle): Issues {
  for (const phraseId of dhikr.afterPrayer) {
    if (!listIds(dhikr.phrases).includes(phraseId)) {
      yield {
        path: 'dhikr.afterPrayer',
        cause: `unknown dhikr phrase "${phraseId}"`,
      };
    }
  }
}

function* checkSchedule(bundle: ContentBundle): Issues {
  const path = 'supplicationSchedule';
  const { byDayOfYearHijri, byEventId, iftar } = bundle.supplicationSchedule;
  const supplicationIds = listIds(bundle.supplications);
  const scheduledIds = new Set([
    ...byDayOfYearHijri,
    ...Object.values(byEventId),
    iftar,
  ]);
  for (const id of scheduledIds) {
    if (!supplicationIds.includes(id)) {
      yield { path, cause: `unknown supplication "${id}"` };
    }
  }
  for (const eventId of Object.keys(byEventId)) {
    if (!listIds(bundle.events).includes(eventId)) {
      yield { path, cause: `unknown event "${eventId}"` };
    }
  }
}

function* checkPrograms({ programs, texts }: ContentBundle): Issues {
  for (const [programIndex, program] of programs.entries()) {
    for (const [index, { textId }] of program.days.entries()) {
      const path = `programs.${programIndex}.days.${index}`;
      const text = texts.find(candidate => candidate.id === textId);
      if (!text) {
        yield { path, cause: `unknown text "${textId}"` };
      } else if (text.premium && !program.premium) {
        yield { path, cause: `free program uses Premium text "${textId}"` };
      }
    }
  }
}

const CHECKS = [
  checkUniqueKeys,
  checkTexts,
  checkVerseOverlaps,
  checkDailyVerses,
  checkMoods,
  checkAfterPrayerDhikr,
  checkSchedule,
  checkPrograms,
  checkDiyanetMonths,
];

export function toBundleIssue(issue: v.BaseIssue<unknown>): BundleIssue {
  const path = v.getDotPath(issue) ?? '';
  if (issue.expected === 'never') {
    return { path, cause: 'unknown field' };
  }
  return { path, cause: issue.input === undefined ? 'missing' : issue.message };
}

/** The one validation that both the content build and a download must pass. */
export function validateBundle(input: unknown): ValidationResult {
  const result = v.safeParse(bundleSchema, input);
  if (!result.success) {
    return { issues: result.issues.map(toBundleIssue) };
  }
  const bundle = result.output;
  const issues = CHECKS.flatMap(check => Array.from(check(bundle)));
  return issues.length > 0 ? { issues } : { bundle };
}
