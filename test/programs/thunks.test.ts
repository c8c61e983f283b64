import { createSampleProgress } from '../../dev/sampleData/programs';
import {
  selectActiveProgram,
  selectProgramById,
} from '../../src/programs/selectors';
import { programCompletionsTable } from '../../src/programs/tables';
import { markDayDone, restartProgram } from '../../src/programs/thunks';
import { loadTable } from '../../src/storage/load';
import { selectRows } from '../../src/storage/selectors';
import { startTestApp } from '../support/testApp';

const PREMIUM_CONTROLS = { billing: { status: 'active' } };
const FIRST_COMPLETION = {
  date: '2027-01-15',
  completions: [{ programId: 'gratitude', dayIndex: 1 }],
};

function getProgram(app, programId = 'gratitude') {
  return app.select(selectProgramById, programId);
}

async function loadCompletions(app) {
  await app.dispatch(loadTable(programCompletionsTable));
  return Object.values(app.select(selectRows, programCompletionsTable));
}

describe('markDayDone', () => {
  test('C26: the next day unlocks at midnight in Istanbul, not at 03:00', async () => {
    const app = await startTestApp({ now: '2027-01-15T00:30:00+03:00' });
    await app.dispatch(markDayDone('gratitude', 1));

    await app.setNow('2027-01-15T23:59:59+03:00');
    expect(getProgram(app).currentDay.status).toBe('tomorrow');
    await app.setNow('2027-01-16T00:00:00+03:00');
    expect(getProgram(app).currentDay.status).toBe('available');
  });

  test('days follow the device’s zone, not the city’s', async () => {
    const app = await startTestApp({
      city: 'istanbul',
      controls: { device: { timeZone: 'Europe/Berlin' } },
    });
    await app.dispatch(markDayDone('gratitude', 1));
    await app.setNow('2027-01-16T01:00:00+03:00');
    expect(getProgram(app).currentDay.status).toBe('tomorrow');
  });

  test('progress survives a change of zone and clock and a relaunch', async () => {
    const app = await startTestApp();
    await app.dispatch(markDayDone('gratitude', 1));
    await app.setControl('device', { timeZone: 'America/Los_Angeles' });
    await app.setNow('2020-01-01T00:00:00Z');
    expect(getProgram(await app.restart()).progress.completedDays).toEqual([1]);
  });

  test('refuses a second day on the same date', async () => {
    const app = await startTestApp();
    await app.dispatch(markDayDone('gratitude', 1));
    expect(await app.dispatch(markDayDone('gratitude', 2))).toEqual({
      isDone: false,
    });
    expect(await loadCompletions(app)).toEqual([FIRST_COMPLETION]);
  });

  test('a double tap completes one day', async () => {
    const app = await startTestApp();
    const results = await Promise.all([
      app.dispatch(markDayDone('gratitude', 1)),
      app.dispatch(markDayDone('gratitude', 1)),
    ]);
    expect(results.map(result => result.isDone)).toEqual([true, false]);
  });

  test('a failed write leaves the day available', async () => {
    const app = await startTestApp();
    await app.setControl('storage', { failure: 'writes' });
    const { isDone } = await app.dispatch(markDayDone('gratitude', 1));
    expect(isDone).toBe(false);
    expect(getProgram(app).days[0].status).toBe('available');
  });

  test('refuses a Premium program to a free user', async () => {
    const app = await startTestApp();
    expect(await app.dispatch(markDayDone('patience', 1))).toEqual({
      isDone: false,
    });
  });
});

test('restarting a program keeps its recorded completions', async () => {
  const app = await startTestApp();
  await app.dispatch(markDayDone('gratitude', 1));
  await app.dispatch(restartProgram('gratitude'));

  const relaunchedApp = await app.restart();
  expect(getProgram(relaunchedApp).progress.state).toBe('not_started');
  expect(await loadCompletions(relaunchedApp)).toEqual([FIRST_COMPLETION]);
});

test('expiry locks a Premium program and keeps its progress', async () => {
  const app = await startTestApp({ controls: PREMIUM_CONTROLS });
  await app.dispatch(markDayDone('patience', 1));
  await app.setControl('billing', { status: 'expired' });
  expect(getProgram(await app.restart(), 'patience')).toMatchObject({
    isLocked: true,
    progress: { completedDays: [1] },
  });
});

describe('selectActiveProgram', () => {
  async function findActiveProgramId(patienceDate, controls) {
    const programProgress = [
      createSampleProgress('gratitude', 2, '2027-01-10'),
      createSampleProgress('patience', 2, patienceDate),
    ];
    const app = await startTestApp({ controls, rows: { programProgress } });
    return app.select(selectActiveProgram).id;
  }

  test('picks the most recently advanced program', async () => {
    expect(await findActiveProgramId('2027-01-14', PREMIUM_CONTROLS)).toBe(
      'patience',
    );
  });

  test('prefers a program with an available day', async () => {
    expect(await findActiveProgramId('2027-01-15', PREMIUM_CONTROLS)).toBe(
      'gratitude',
    );
  });

  test('skips a locked program', async () => {
    expect(await findActiveProgramId('2027-01-14', {})).toBe('gratitude');
  });
});
