import { createSampleEntries } from '../../dev/sampleData/journal';
import { journalEntries } from '../../src/journal/tables';
import { loadTable } from '../../src/storage/load';
import { selectLoadProgress } from '../../src/storage/selectors';
import { startTestApp } from '../support/testApp';

async function recordLoadProgress(entryCount) {
  const rows = { journalEntries: createSampleEntries(entryCount) };
  const app = await (await startTestApp({ rows })).restart();
  const fractions = [];
  app.runtime.store.subscribe(() =>
    fractions.push(app.select(selectLoadProgress, journalEntries)),
  );
  await app.dispatch(loadTable(journalEntries));
  return fractions.filter(fraction => fraction !== undefined);
}

test('a large table reports its progress between batches', async () => {
  expect(await recordLoadProgress(1000)).toEqual([0.25, 0.5, 0.75]);
});

test('a table of one batch reports no progress', async () => {
  expect(await recordLoadProgress(250)).toEqual([]);
});
