import {
  decrementCount,
  incrementCount,
  resetCount,
  selectDhikrCount,
  selectIsFreeCountInProgress,
} from '../../src/dhikr/counter';
import { FREE_SET, getAfterPrayerSet } from '../../src/dhikr/sets';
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
  return Promise.all(
    Array.from({ length: tapCount }, () => app.dispatch(incrementCount(set))),
  );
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

test('a tap that cannot be stored is neither shown nor felt', async () => {
  await app.setControl('storage', { failure: 'writes' });
  await dispatchTaps(FREE_SET, 1);
  expect(app.select(selectDhikrCount, FREE_SET)).toBe(0);
  expect(hapticEffects).toEqual([]);
});

test('undo stops at 0', async () => {
  expect(await app.dispatch(decrementCount(FREE_SET))).toBe(true);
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
