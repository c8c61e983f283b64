import { createSampleEntries } from '../../dev/sampleData/journal';
import { createSampleDrawDay } from '../../dev/sampleData/lookingBack';
import { createSampleLogDay } from '../../dev/sampleData/prayerLog';
import { MAX_IMPORT_BYTES } from '../../src/backup/format';
import { applyImport } from '../../src/backup/importData';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../src/journal/entryText';
import { DAILY_PRAYERS } from '../../src/prayerLog/tables';
import { listDates } from '../../src/time/isoDate';
import {
  exportText,
  getRawValues,
  importText,
  prepareImportOfText,
  startWithFiles,
} from '../support/backup';

/** A tenth of 10,000 full-length Arabic entries, 20,000 draws and ten years of prayer log. */
function startWithOneYearOfData() {
  const dates = listDates('2026-01-01', 365);
  const entryText = {
    title: 'ش'.repeat(MAX_TITLE_LENGTH),
    body: 'ش'.repeat(MAX_BODY_LENGTH),
  };
  return startWithFiles({
    rows: {
      journalEntries: createSampleEntries(1000).map(entry => ({
        ...entry,
        ...entryText,
      })),
      moodDraws: dates.map(date =>
        createSampleDrawDay(date, ...Array(6).fill(['hope', 'quran-16-40'])),
      ),
      prayerLog: dates.map(date => createSampleLogDay(date, DAILY_PRAYERS)),
    },
  });
}

function expectSteadyProgress(onProgress) {
  const fractions = onProgress.mock.calls.flat();
  const steps = fractions.map(
    (fraction, index) => fraction - (fractions[index - 1] ?? 0),
  );
  expect(Math.min(...steps)).toBeGreaterThan(0);
  expect(Math.max(...steps)).toBeLessThan(0.2);
  expect(fractions.at(-1)).toBe(1);
}

test('ten years of full-length entries fit within MAX_IMPORT_BYTES', async () => {
  const text = await exportText(await startWithOneYearOfData());

  expect(10 * Buffer.byteLength(text)).toBeLessThan(MAX_IMPORT_BYTES);
});

test('tables of several batches transfer whole', async () => {
  const source = await startWithOneYearOfData();
  const target = await startWithFiles();
  const expected = getRawValues(source);

  await importText(target, await exportText(source));

  expect(getRawValues(target)).toEqual(expected);
});

test('export, planning and import report progress in small steps', async () => {
  const [onExport, onPlan, onImport] = [jest.fn(), jest.fn(), jest.fn()];
  const target = await startWithFiles();

  const text = await exportText(await startWithOneYearOfData(), {
    onProgress: onExport,
  });
  await target.dispatch(
    applyImport(await prepareImportOfText(target, text, onPlan), onImport),
  );

  [onExport, onPlan, onImport].forEach(expectSteadyProgress);
});
