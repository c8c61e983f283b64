import {
  decrementCount,
  incrementCount,
  resetCount,
  resetExpiredCount,
  selectDhikrCount,
  selectIsFreeCountInProgress,
} from '../../src/dhikr/counter';
import { FREE_SET, getAfterPrayerSet } from '../../src/dhikr/sets';
import { dhikrCountsTable } from '../../src/dhikr/tables';
import { clearTable } from '../../src/storage/write';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { startTestApp } from '../support/testApp';

const AFTER_PRAYER_SET = getAfterPrayerSet(BUILT_IN_BUNDLE);

let app;
let hapticEffects;

beforeEach(async () => {
  hapticEffects = [];
  app = await startTestApp(
    {},
    { haptics: { play: effect => hapticEffects.push(effect) } },
  );
});

function dispatchTaps(set, tapCount) {
  for (let index = 0; index < tapCount; index += 1) {
    app.dispatch(incrementCount(set));
  }
  return app.runtime.waitUntilIdle();
}

/** Returns a mock that is called at the start of each write. */
function spyOnWrites() {
  const { storage } = app.runtime.services;
  const database = storage.openDatabase('core');
  const onWrite = jest.fn();
  jest.spyOn(storage, 'openDatabase').mockReturnValue({
    ...database,
    setMany(entries) {
      onWrite();
      return database.setMany(entries);
    },
  });
  return onWrite;
}

test('500 concurrent taps survive a restart', async () => {
  await dispatchTaps(FREE_SET, 500);
  const restartedApp = await app.restart();
  expect(restartedApp.select(selectDhikrCount, FREE_SET)).toBe(500);
});

test('the last tap of each phrase plays the success haptic', async () => {
  await dispatchTaps(AFTER_PRAYER_SET, 100);
  const phraseEffects = [...Array(32).fill('tap'), 'success'];
  expect(hapticEffects).toEqual([
    ...phraseEffects,
    ...phraseEffects,
    ...phraseEffects,
    'success',
  ]);
});

test('taps after the end of a set are ignored', async () => {
  await dispatchTaps(AFTER_PRAYER_SET, 105);
  expect(app.select(selectDhikrCount, AFTER_PRAYER_SET)).toBe(100);
  expect(hapticEffects).toHaveLength(100);
});

test('a tap shows and is felt before it is stored', () => {
  app.dispatch(incrementCount(FREE_SET));
  expect(app.select(selectDhikrCount, FREE_SET)).toBe(1);
  expect(hapticEffects).toEqual(['tap']);
});

test('a burst of 30 taps takes one write', async () => {
  const onWrite = spyOnWrites();
  await dispatchTaps(FREE_SET, 30);
  expect(onWrite).toHaveBeenCalledTimes(1);
});

test('a tap during a write is stored by the next write', async () => {
  spyOnWrites().mockImplementationOnce(() =>
    app.dispatch(incrementCount(FREE_SET)),
  );
  await dispatchTaps(FREE_SET, 1);
  const restartedApp = await app.restart();
  expect(restartedApp.select(selectDhikrCount, FREE_SET)).toBe(2);
});

describe('after 5 taps whose writes failed', () => {
  beforeEach(async () => {
    await app.setControl('storage', { failure: 'writes' });
    await dispatchTaps(FREE_SET, 5);
    await app.setControl('storage', { failure: 'none' });
  });

  test('the count is 5', () => {
    expect(app.select(selectDhikrCount, FREE_SET)).toBe(5);
  });

  test('a resume stores the count', async () => {
    await app.resume();
    const restartedApp = await app.restart();
    expect(restartedApp.select(selectDhikrCount, FREE_SET)).toBe(5);
  });

  test('clearing the table drops the count', async () => {
    await app.dispatch(clearTable(dhikrCountsTable));
    expect(app.select(selectDhikrCount, FREE_SET)).toBe(0);
  });
});

test.each([
  ['afterPrayer', '2027-01-15T10:00+03:00', 50, AFTER_PRAYER_SET],
  ['afterPrayer', '2027-01-15T13:30+03:00', 0, AFTER_PRAYER_SET],
  ['afterPrayer', '2027-01-18T07:30+03:00', 0, AFTER_PRAYER_SET],
  ['free', '2027-01-18T07:30+03:00', 50, FREE_SET],
])(
  '%s, counted to 50 after Fajr on 15 January, opens at %s with %i',
  async (_, timestamp, expected, set) => {
    await app.setNow('2027-01-15T07:30+03:00');
    await dispatchTaps(set, 50);
    await app.setNow(timestamp);
    app.dispatch(resetExpiredCount(set));
    expect(app.select(selectDhikrCount, set)).toBe(expected);
  },
);

test('undo stops at 0', () => {
  app.dispatch(decrementCount(FREE_SET));
  expect(app.select(selectDhikrCount, FREE_SET)).toBe(0);
});

test('reset affects only its own set', async () => {
  await dispatchTaps(FREE_SET, 3);
  await dispatchTaps(AFTER_PRAYER_SET, 5);
  await app.dispatch(resetCount(FREE_SET));
  expect(app.select(selectDhikrCount, FREE_SET)).toBe(0);
  expect(app.select(selectDhikrCount, AFTER_PRAYER_SET)).toBe(5);
});

test('the free count is in progress until the set after prayer is used', async () => {
  await dispatchTaps(FREE_SET, 1);
  expect(app.select(selectIsFreeCountInProgress)).toBe(true);
  await app.setNow('2027-01-15T13:30+03:00');
  await dispatchTaps(AFTER_PRAYER_SET, 1);
  expect(app.select(selectIsFreeCountInProgress)).toBe(false);
});
