import fc from 'fast-check';
import { createSampleEntry } from '../../dev/sampleData/journal';
import { exportData } from '../../src/backup/exportData';
import { parseExport } from '../../src/backup/parseExport';
import { selectLastExportDate } from '../../src/journal/selectors';
import { journalEntries } from '../../src/journal/tables';
import { saveRows } from '../../src/storage/write';
import { ALL_TABLES } from '../../src/store/tables';
import {
  EXPORT_FIXTURE,
  exportText,
  getFileService,
  replaceFixtureValue,
  startWithFiles,
  startWithStoredData,
} from '../support/backup';

test('writes the documented format', async () => {
  expect(await exportText(await startWithStoredData())).toBe(EXPORT_FIXTURE);
});

test('omits the entitlement and the lock', async () => {
  const { tables } = JSON.parse(await exportText(await startWithStoredData()));

  expect(tables).not.toHaveProperty('entitlement');
  expect(tables).not.toHaveProperty('journalLock');
});

test('any entry text survives export, UTF-8 encoding and parsing', async () => {
  const app = await startWithFiles();
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary', minLength: 1 }),
      async body => {
        const entry = createSampleEntry({ body });
        await app.dispatch(saveRows(journalEntries, [entry]));
        const bytes = Buffer.from(await exportText(app));

        const { tables } = await parseExport(bytes.toString(), ALL_TABLES);

        expect(
          tables.find(({ table }) => table === journalEntries).rows,
        ).toEqual([entry]);
      },
    ),
    {
      numRuns: 30,
      examples: [['\uFFFD'], ['\\\uFFFD'], ['\uD83E'], ['"]}\r\n\u2028']],
    },
  );
});

test('includes an unreadable value verbatim', async () => {
  const key = 'journalEntries/exam';
  const rawValue = '{"format":1,"data":{"body":"Rabbim, kalbime';
  const app = await startWithStoredData(
    replaceFixtureValue('journalEntries', key, rawValue),
  );

  const { unreadableValues } = JSON.parse(await exportText(app));

  expect(unreadableValues).toEqual([{ key, reason: 'invalid', rawValue }]);
});

test.each([
  ['shared', '2027-01-15', async () => true],
  ['cancelled', null, async () => false],
  ['shareFailed', null, () => Promise.reject(new Error('ENOSPC'))],
])(
  'with the status %s, the last export date is %s',
  async (status, expectedDate, shareTextFile) => {
    const app = await startWithFiles();
    getFileService(app).shareTextFile.mockImplementation(shareTextFile);

    expect(await app.dispatch(exportData(ALL_TABLES))).toEqual({ status });
    expect(app.select(selectLastExportDate)).toBe(expectedDate);
  },
);

test.each([
  ['locked', 'authenticator', { result: 'denied' }],
  ['readFailed', 'storage', { failure: 'reads' }],
])(
  'shares nothing with the status %s',
  async (status, controlName, changes) => {
    const app = await startWithStoredData();
    await app.setControl(controlName, changes);

    expect(await app.dispatch(exportData(ALL_TABLES))).toEqual({ status });
    expect(getFileService(app).shareTextFile).not.toHaveBeenCalled();
  },
);

test('shares nothing after an abort', async () => {
  const app = await startWithFiles();
  const controller = new AbortController();

  await app.dispatch(
    exportData(ALL_TABLES, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  );

  expect(getFileService(app).shareTextFile).not.toHaveBeenCalled();
});

describe('when the read of one value fails', () => {
  const FAILING_KEY = 'journalEntries/exam';

  async function startWithFailingKey() {
    const app = await startWithStoredData();
    const values = app.storage.databases.journalEntries;
    const readValue = values.get.bind(values);
    values.get = key => {
      if (key === FAILING_KEY) {
        throw new Error('SQLITE_IOERR');
      }
      return readValue(key);
    };
    return app;
  }

  test('shares nothing and reports the count', async () => {
    const app = await startWithFailingKey();

    expect(await app.dispatch(exportData(ALL_TABLES))).toEqual({
      status: 'incomplete',
      missingCount: 1,
    });
    expect(getFileService(app).shareTextFile).not.toHaveBeenCalled();
  });

  test('allowIncomplete exports the other rows and names the missing key', async () => {
    const app = await startWithFailingKey();

    const file = JSON.parse(await exportText(app, { allowIncomplete: true }));

    expect(file.tables.journalEntries.map(({ id }) => id)).toEqual([
      'morning',
      'note',
    ]);
    expect(file.unreadableValues).toEqual([
      { key: FAILING_KEY, reason: 'readFailed', rawValue: null },
    ]);
  });
});
