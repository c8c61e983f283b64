import { getProgress } from '../../src/dhikr/progress';
import {
  findPhraseSet,
  FREE_SET,
  getAfterPrayerSet,
} from '../../src/dhikr/sets';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';

const AFTER_PRAYER_SET = getAfterPrayerSet(BUILT_IN_BUNDLE);

test.each([
  [0, 'subhanallah', 0, 33],
  [32, 'subhanallah', 32, 33],
  [33, 'alhamdulillah', 0, 33],
  [66, 'allahu-akbar', 0, 33],
  [99, 'tahlil', 0, 1],
])(
  '%d taps after prayer are at %s, %d of %d',
  (count, id, phraseCount, phraseTarget) => {
    expect(getProgress(AFTER_PRAYER_SET, count)).toMatchObject({
      phrase: { id },
      phraseCount,
      phraseTarget,
      isFinished: false,
    });
  },
);

test.each([100, 150])('a count of %d finishes the set after prayer', count => {
  expect(getProgress(AFTER_PRAYER_SET, count)).toMatchObject({
    isFinished: true,
    ringFraction: 1,
  });
});

test.each([
  [0, 0],
  [33, 1],
  [34, 1 / 33],
])('a free count of %d fills %d of the ring', (count, ringFraction) => {
  expect(getProgress(FREE_SET, count)).toMatchObject({
    phraseCount: count,
    ringFraction,
    isFinished: false,
  });
});

test("every mood's phrase has a set", () => {
  for (const { dhikrId } of BUILT_IN_BUNDLE.moods) {
    expect(
      getProgress(findPhraseSet(BUILT_IN_BUNDLE, dhikrId), 0).phrase.id,
    ).toBe(dhikrId);
  }
});

test('a phrase whose source gives no number has no target', () => {
  expect(findPhraseSet(BUILT_IN_BUNDLE, 'hasbunallah').kind).toBe('open');
});

test('an unknown phrase id has no set', () => {
  expect(findPhraseSet(BUILT_IN_BUNDLE, 'unknown')).toBeUndefined();
});
