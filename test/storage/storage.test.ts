import * as v from 'valibot';
import { loadRows, loadTable } from '../../src/storage/load';
import {
  selectFailedWriteCount,
  selectRows,
  selectUnreadableValues,
} from '../../src/storage/selectors';
import {
  clearTable,
  deleteRow,
  saveRows,
  updateRow,
} from '../../src/storage/write';
import { startTestApp } from '../support/testApp';

const counterTable = {
  name: 'counters',
  loading: 'onDemand',
  schema: v.object({ id: v.string(), count: v.number() }),
  getId: row => row.id,
};

const ROW_A = { id: 'a', count: 1 };
const ROW_B = { id: 'b', count: 2 };

async function startWithRows() {
  const app = await startTestApp();
  await app.dispatch(saveRows(counterTable, [ROW_A, ROW_B]));
  return app.restart();
}

async function readAfterRestart(app) {
  const restarted = await app.restart();
  await restarted.dispatch(loadTable(counterTable));
  return restarted.select(selectRows, counterTable);
}

test('stores each row under its own key with the format version', async () => {
  const app = await startWithRows();

  expect(app.storage.databases.counters.get('counters/a')).toBe(
    '{"format":1,"data":{"id":"a","count":1}}',
  );
});

test('loadRows loads only the requested rows', async () => {
  const app = await startWithRows();

  await app.dispatch(loadRows(counterTable, ['b', 'missing']));

  expect(app.select(selectRows, counterTable)).toEqual({ b: ROW_B });
});

test('concurrent updates of one row all apply', async () => {
  const app = await startWithRows();
  const increment = updateRow(counterTable, 'a', row => ({
    ...row,
    count: row.count + 1,
  }));

  await Promise.all(Array.from({ length: 50 }, () => app.dispatch(increment)));

  expect((await readAfterRestart(app)).a.count).toBe(51);
});

test('a deleted row stays deleted', async () => {
  const app = await startWithRows();

  await app.dispatch(deleteRow(counterTable, 'a'));

  expect(await readAfterRestart(app)).toEqual({ b: ROW_B });
});

test('a failed write is reported and leaves the state unchanged', async () => {
  const app = await startTestApp();
  await app.setControl('storage', { failure: 'writes' });

  expect(await app.dispatch(saveRows(counterTable, [ROW_A]))).toBe(false);
  expect(app.select(selectRows, counterTable)).toEqual({});
  expect(app.select(selectFailedWriteCount)).toBe(1);
});

test('a row that could not be read back is not written', async () => {
  const app = await startWithRows();

  expect(
    await app.dispatch(saveRows(counterTable, [{ id: 'a', count: 'many' }])),
  ).toBe(false);
  expect((await readAfterRestart(app)).a).toEqual(ROW_A);
});

test('a key whose read fails costs no other row', async () => {
  const app = await startWithRows();
  const values = app.storage.databases.counters;
  const readValue = values.get.bind(values);
  values.get = key => {
    if (key === 'counters/a') {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return readValue(key);
  };

  expect(await readAfterRestart(app)).toEqual({ b: ROW_B });
});

describe.each([
  ['truncated JSON', '{"format":1,"da', 'invalid'],
  ['an empty string', '', 'invalid'],
  ['a wrong shape', '{"format":1,"data":[]}', 'invalid'],
  ['a newer format', '{"format":2,"payload":1}', 'newerFormat'],
])('a key that holds %s', (_, rawValue, reason) => {
  async function startWithUnreadableValue() {
    const app = await startWithRows();
    app.storage.databases.counters.set('counters/a', rawValue);
    return app;
  }

  test('is reported while the other rows load', async () => {
    const app = await startWithUnreadableValue();

    await app.dispatch(loadTable(counterTable));

    expect(app.select(selectRows, counterTable)).toEqual({ b: ROW_B });
    expect(app.select(selectUnreadableValues)).toEqual([
      { key: 'counters/a', reason, rawValue },
    ]);
  });

  test('is kept when a row with the same id is saved', async () => {
    const app = await startWithUnreadableValue();

    await app.dispatch(saveRows(counterTable, [ROW_A]));

    expect(app.storage.databases.counters.get('counters/a')).toBe(rawValue);
    expect((await readAfterRestart(app)).a).toEqual(ROW_A);
  });

  test('is removed by clearTable', async () => {
    const app = await startWithUnreadableValue();

    await app.dispatch(clearTable(counterTable));

    expect(app.storage.databases.counters.size).toBe(0);
  });
});
