import { createSampleEntry } from '../../dev/sampleData/journal';
import { prepareImport } from '../../src/backup/importData';
import { parseExport } from '../../src/backup/parseExport';
import { journalEntries } from '../../src/journal/tables';
import { ALL_TABLES } from '../../src/store/tables';
import {
  createExportText,
  EXPORT_FIXTURE,
  getFileService,
  getRawValues,
  importText,
  startWithFiles,
} from '../support/backup';

test.each([
  ['a byte order mark', `\uFEFF${EXPORT_FIXTURE}`],
  ['CRLF line endings', EXPORT_FIXTURE.replaceAll('\n', '\r\n')],
  [
    'UTC offsets',
    EXPORT_FIXTURE.replaceAll('T09:00:00.000Z', 'T14:30:00+05:30'),
  ],
  ['no whitespace', JSON.stringify(JSON.parse(EXPORT_FIXTURE))],
  ['tab indentation', JSON.stringify(JSON.parse(EXPORT_FIXTURE), null, '\t')],
])('a file with %s parses like the original', async (_, text) => {
  expect(await parseExport(text, ALL_TABLES)).toEqual(
    await parseExport(EXPORT_FIXTURE, ALL_TABLES),
  );
});

test.each([
  ['an empty file', 'damaged', ''],
  ['a truncated file', 'damaged', EXPORT_FIXTURE.slice(0, -20)],
  ['a table that is no array', 'damaged', createExportText({ favorites: 1 })],
  ['JSON of another app', 'foreign', '{"entries":[]}'],
  ['JSON null', 'foreign', 'null'],
  ['a PDF', 'foreign', '%PDF-1.7\n\uFFFD\uFFFD'],
  ['format 2', 'newerFormat', '{"app":"ferah","format":2}'],
  ['an unknown table', 'newerFormat', createExportText({ bookmarks: [{}] })],
  [
    'a file saved as Latin-1',
    'wrongEncoding',
    Buffer.from(
      createExportText({
        journalEntries: [createSampleEntry({ body: 'Grüße' })],
      }),
      'latin1',
    ).toString(),
  ],
  [
    'an invalid row in the last table',
    'invalidRow',
    EXPORT_FIXTURE.replace('"appearance":"dark"', '"appearance":"blue"'),
  ],
])('%s is refused as %s and changes nothing', async (_, failure, text) => {
  const app = await startWithFiles();
  const expected = getRawValues(app);

  expect(await importText(app, text)).toMatchObject({ failure });
  expect(getRawValues(app)).toEqual(expected);
});

test.each([
  ['body', 'a'.repeat(5001)],
  ['date', '2027-02-30'],
  ['updatedAt', '2027-01-14T09:00:00+03'],
])(
  'an invalid %s is reported with its table and row index',
  async (fieldPath, value) => {
    const text = createExportText({
      journalEntries: [
        createSampleEntry(),
        { ...createSampleEntry(), [fieldPath]: value },
      ],
    });

    expect(await parseExport(text, ALL_TABLES)).toEqual({
      failure: 'invalidRow',
      table: journalEntries,
      rowIndex: 1,
      fieldPath,
    });
  },
);

test.each([
  ['cancelled', undefined],
  ['tooLarge', { failure: 'tooLarge' }],
  ['notText', { failure: 'foreign' }],
])('the pick status %s gives %j', async (status, expected) => {
  const app = await startWithFiles();
  getFileService(app).pickTextFile.mockResolvedValue({ status });

  expect(await app.dispatch(prepareImport(ALL_TABLES))).toEqual(expected);
});

test('a picker error gives openFailed', async () => {
  const app = await startWithFiles();
  getFileService(app).pickTextFile.mockRejectedValue(new Error('ENOENT'));

  expect(await app.dispatch(prepareImport(ALL_TABLES))).toEqual({
    failure: 'openFailed',
  });
});
