import {
  selectFastStatus,
  selectIsEidDismissed,
  selectMakeUpDayCount,
  selectRamadanPhase,
} from '../../src/ramadan/selectors';
import { fastingDaysTable } from '../../src/ramadan/tables';
import {
  dismissEidGreeting,
  setFastStatus,
  setOwedDayCount,
} from '../../src/ramadan/thunks';
import { loadTable } from '../../src/storage/load';
import { selectRow } from '../../src/storage/selectors';
import { startTestApp } from '../support/testApp';

test('the phase keeps its reference from one minute to the next', async () => {
  const app = await startTestApp({ now: '2027-02-10T12:00+03:00' });
  const phase = app.select(selectRamadanPhase);

  await app.setNow('2027-02-10T12:01+03:00');
  await app.resume();

  expect(phase.kind).toBe('active');
  expect(app.select(selectRamadanPhase)).toBe(phase);
});

test("C1: the phase follows the city's date, not the device's", async () => {
  const app = await startTestApp({
    now: '2027-03-09T02:00Z',
    controls: { device: { timeZone: 'America/Los_Angeles' } },
  });

  expect(app.select(selectRamadanPhase).kind).toBe('eid');
});

test('there is no phase without a city', async () => {
  const app = await startTestApp({ city: null });

  expect(app.select(selectRamadanPhase)).toBeNull();
});

test('a dismissal applies to one Eid only', async () => {
  const app = await startTestApp();

  await app.dispatch(dismissEidGreeting('fitr-1448'));

  expect(app.select(selectIsEidDismissed, 'fitr-1448')).toBe(true);
  expect(app.select(selectIsEidDismissed, 'fitr-1449')).toBe(false);
});

test('the count spans all years after a restart', async () => {
  const app = await startTestApp();
  await app.dispatch(setOwedDayCount(5));
  await app.dispatch(setFastStatus('2018-05-20', 'toMakeUp'));
  await app.dispatch(setFastStatus('2026-02-25', 'toMakeUp'));
  await app.dispatch(setFastStatus('2027-01-11', 'madeUp'));

  const restartedApp = await app.restart();
  await restartedApp.dispatch(loadTable(fastingDaysTable));

  expect(restartedApp.select(selectMakeUpDayCount)).toBe(6);
});

test('an older export does not restore a removed mark', async () => {
  const date = '2026-02-25';
  const app = await startTestApp();
  await app.dispatch(setFastStatus(date, 'toMakeUp'));
  const exportedRow = app.select(selectRow, fastingDaysTable, date);
  await app.setNow('2027-01-16T10:00+03:00');
  await app.dispatch(setFastStatus(date, 'unmarked'));

  const storedRow = app.select(selectRow, fastingDaysTable, date);

  expect(fastingDaysTable.merge(storedRow, exportedRow).status).toBe(
    'unmarked',
  );
});

test('a failed write leaves the day unmarked', async () => {
  const app = await startTestApp();
  await app.setControl('storage', { failure: 'writes' });

  expect(await app.dispatch(setFastStatus('2027-01-15', 'fasted'))).toBe(false);
  expect(app.select(selectFastStatus, '2027-01-15')).toBe('unmarked');
});
