/** @jest-environment node */
import { parse, stringify } from 'yaml';
import { buildBundle } from '../../../tools/content/buildBundle';
import { readSourceFiles } from '../../../tools/content/sourceFiles';

const files = readSourceFiles('content');
const PROGRAM_PATH = 'programs/1-gratitude.yaml';

function buildWithEdit(filePath, edit) {
  const data = parse(files[filePath]);
  edit(data);
  return buildBundle({ ...files, [filePath]: stringify(data) });
}

test.each([
  ["{ source: '87:14' }", '(87:14): verse 87:14 is blocked for "tr"'],
  ["{ source: '1:8' }", '(1:8): verse 1:8 does not exist'],
  ["{ source: '2:9-8' }", '(2:9-8): source: must have the form'],
  ["{ source: '111:1', moods: [joy] }", '(111:1): unknown mood "joy"'],
  [
    "{ source: '111:1', moods: [hope, fear, grief, anger] }",
    '(111:1): moodIds: has 4 moods; the limit is 3',
  ],
  ["{ source: '111:1', premum: true }", '(111:1): premum: unknown field'],
  ["{ source: '94:6' }", '(94:6): overlaps "94:5-6" at verse 94:6'],
  ["{ source: '94:5-6' }", '(94:5-6): duplicate entry'],
  ["{ source: '2:282', daily: true }", '(2:282): daily verse has'],
  [
    "{ source: '111:1', daily: true, premium: true }",
    '(111:1): a daily text must be a verse and not Premium',
  ],
])('the verse entry %s is reported as %s', (entry, expected) => {
  expect(() =>
    buildBundle({ ...files, 'verses/new.yaml': `- ${entry}` }),
  ).toThrow(`verses/new.yaml: entry 1 ${expected}`);
});

test('a YAML syntax error is reported with its line', () => {
  expect(() =>
    buildBundle({ ...files, 'verses/new.yaml': '- { source: [' }),
  ).toThrow(/verses\/new.yaml: .* at line 1/);
});

test('a short reflection is reported with its day and language', () => {
  expect(() =>
    buildWithEdit(
      PROGRAM_PATH,
      ({ days }) => (days[2].reflection.de = 'Zu kurz.'),
    ),
  ).toThrow(
    /1-gratitude.yaml: entry 3 \(.+\): reflection.de: has 2 words; expected 80 to 150/,
  );
});

test('a program day with a text outside the library is reported', () => {
  expect(() =>
    buildWithEdit(PROGRAM_PATH, ({ days }) => (days[0].source = '111:1')),
  ).toThrow(`${PROGRAM_PATH}: entry 1 (111:1): unknown text "quran-111-1"`);
});

test('a dangling supplication id is reported', () => {
  expect(() =>
    buildWithEdit(
      'supplications/schedule.yaml',
      schedule => (schedule.iftar = 'typo'),
    ),
  ).toThrow('supplications/schedule.yaml: unknown supplication "typo"');
});

test('a dangling dhikr id is reported', () => {
  expect(() =>
    buildWithEdit('dhikr.yaml', ({ moods }) => (moods.hope = 'typo')),
  ).toThrow('dhikr.yaml: moods.hope: unknown dhikr phrase "typo"');
});

test('an excerpt bound that is not in the verse is reported', () => {
  expect(() =>
    buildWithEdit(
      'supplications/quran.yaml',
      entries => (entries[1].excerpt.en.from = 'typo'),
    ),
  ).toThrow(/quran.yaml: entry 2 \(.+\): excerpt.en: "typo" not found/);
});
