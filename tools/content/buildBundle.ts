import * as v from 'valibot';
import type {
  ContentBundle,
  LibraryText,
  Program,
} from '../../src/library/bundleSchema';
import { getTextId } from '../../src/library/source';
import { validateBundle } from '../../src/library/validateBundle';
import {
  ContentError,
  mapCollectingErrors,
  withLocation,
} from './contentError';
import {
  convertHadith,
  convertSchedule,
  convertSupplication,
  convertVerse,
} from './converters';
import { formatIssue, registerEntries, type LocationMap } from './locationMap';
import {
  convertEntries,
  getFileText,
  listFilePaths,
  parseEntries,
  parseFile,
  parseListFiles,
  type SourceFiles,
} from './sourceFiles';
import * as schemas from './sourceSchemas';

const DHIKR_PATH = 'dhikr.yaml';
const SCHEDULE_PATH = 'supplications/schedule.yaml';

interface BuildContext {
  files: SourceFiles;
  blockedVerses: schemas.BlockedVerses;
  locations: LocationMap;
}

function buildTexts({
  files,
  blockedVerses,
  locations,
}: BuildContext): LibraryText[] {
  const verses = parseListFiles(
    files,
    listFilePaths(files, 'verses'),
    schemas.verseEntrySchema,
  );
  const hadith = parseListFiles(
    files,
    listFilePaths(files, 'hadith'),
    schemas.hadithEntrySchema,
  );
  return registerEntries(locations, 'texts', [
    ...convertEntries(verses, entry => convertVerse(entry, blockedVerses)),
    ...convertEntries(hadith, convertHadith),
  ]);
}

function buildSupplications({
  files,
  blockedVerses,
  locations,
}: BuildContext): Pick<
  ContentBundle,
  'supplications' | 'supplicationSchedule'
> {
  const filePaths = listFilePaths(files, 'supplications').filter(
    filePath => filePath !== SCHEDULE_PATH,
  );
  const entries = convertEntries(
    parseListFiles(files, filePaths, schemas.supplicationEntrySchema),
    entry => convertSupplication(entry, blockedVerses),
  );
  const ids = entries.map(entry => entry.value.id);
  const schedule = parseFile(files, SCHEDULE_PATH, schemas.scheduleFileSchema);
  return {
    supplications: registerEntries(locations, 'supplications', entries),
    supplicationSchedule: withLocation(SCHEDULE_PATH, () =>
      convertSchedule(schedule, ids),
    ),
  };
}

function buildMoodsAndDhikr({
  files,
  blockedVerses,
  locations,
}: BuildContext): Pick<ContentBundle, 'moods' | 'dhikr'> {
  const dhikr = parseFile(files, DHIKR_PATH, schemas.dhikrFileSchema);
  const phrases = convertEntries(
    parseEntries(DHIKR_PATH, dhikr.phrases, schemas.dhikrPhraseEntrySchema),
    entry => ({
      ...convertSupplication(entry, blockedVerses),
      count: entry.count,
    }),
  );
  const moods = convertEntries(
    parseListFiles(files, ['moods.yaml'], schemas.moodEntrySchema),
    (mood, index) => ({
      ...mood,
      order: index + 1,
      dhikrId: dhikr.moods[mood.id],
    }),
  );
  moods.forEach(({ value }, index) =>
    locations.set(`moods.${index}.dhikrId`, `${DHIKR_PATH}: moods.${value.id}`),
  );
  return {
    moods: registerEntries(locations, 'moods', moods),
    dhikr: {
      phrases: registerEntries(locations, 'dhikr.phrases', phrases),
      afterPrayer: dhikr.afterPrayer,
    },
  };
}

function buildPrograms({ files, locations }: BuildContext): Program[] {
  const filePaths = listFilePaths(files, 'programs');
  return mapCollectingErrors(filePaths, (filePath, programIndex) => {
    const bundlePath = `programs.${programIndex}`;
    locations.set(bundlePath, filePath);
    const program = parseFile(files, filePath, schemas.programFileSchema);
    const days = convertEntries(
      parseEntries(filePath, program.days, schemas.programDayEntrySchema),
      ({ source, ...day }, index) => ({
        dayIndex: index + 1,
        textId: getTextId(source),
        ...day,
      }),
    );
    return {
      ...program,
      days: registerEntries(locations, `${bundlePath}.days`, days),
    };
  });
}

/** Returns the validated bundle, or throws a `ContentError`. */
export function buildBundle(files: SourceFiles): ContentBundle {
  const locations: LocationMap = new Map([
    ['version', 'version.yaml'],
    ['quranNotice', 'tanzil-notice.txt'],
    ['surahNames', 'surahs.yaml'],
    ['supplicationSchedule', SCHEDULE_PATH],
    ['dhikr', DHIKR_PATH],
  ]);
  const blockedVerses = parseFile(
    files,
    'blocked-verses.yaml',
    schemas.blockedVersesFileSchema,
  );
  const context = { files, blockedVerses, locations };

  function copyList(
    bundlePath: string,
    filePath: string,
    schema: v.GenericSchema = v.unknown(),
  ): unknown[] {
    return registerEntries(
      locations,
      bundlePath,
      parseListFiles(files, [filePath], schema),
    );
  }

  const result = validateBundle({
    formatVersion: 1,
    ...parseFile(files, 'version.yaml', schemas.versionFileSchema),
    quranNotice: getFileText(files, 'tanzil-notice.txt').trim(),
    texts: buildTexts(context),
    ...buildSupplications(context),
    ...buildMoodsAndDhikr(context),
    programs: buildPrograms(context),
    surahNames: copyList('surahNames', 'surahs.yaml'),
    events: copyList('events', 'events.yaml', schemas.eventEntrySchema),
    diyanetMonths: copyList('diyanetMonths', 'diyanet-months.yaml'),
    helplines: copyList(
      'helplines',
      'helplines.yaml',
      schemas.helplineEntrySchema,
    ),
  });
  if ('issues' in result) {
    throw new ContentError(
      ...result.issues.map(issue => formatIssue(locations, issue)),
    );
  }
  return result.bundle;
}
