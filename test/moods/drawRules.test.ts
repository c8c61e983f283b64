import fc from 'fast-check';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { resolveDraw } from '../../src/moods/drawRules';
import { drawStateDocument } from '../../src/moods/tables';
import { FREE_LIMITS, PREMIUM_LIMITS } from '../../src/premium/limits';
import { addDays } from '../../src/time/isoDate';

const anyTaps = fc.array(
  fc.record({
    moodId: fc.constantFrom('anxiety', 'fear', 'hope'),
    random: fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
  }),
  { minLength: 50, maxLength: 50 },
);

/** Makes one tap a day, so that no daily limit applies. */
function drawTexts(
  taps,
  { limits = FREE_LIMITS, texts = BUILT_IN_BUNDLE.texts } = {},
) {
  let state = drawStateDocument.defaultValue;
  return taps.map(({ moodId, random }, index) => {
    const date = addDays('2027-01-01', index);
    const result = resolveDraw(
      { moodId },
      { state, date, texts, limits, random },
    );
    state = result.nextState;
    return texts.find(text => text.id === result.textId);
  });
}

test('a free user draws only free texts of the chosen mood', () => {
  fc.assert(
    fc.property(anyTaps, taps => {
      const wrongTexts = drawTexts(taps).filter(
        (text, index) =>
          text.premium || !text.moodIds.includes(taps[index].moodId),
      );
      expect(wrongTexts).toEqual([]);
    }),
  );
});

test('a draw repeats none of the last 20, across moods and dates', () => {
  fc.assert(
    fc.property(anyTaps, taps => {
      const repeatedTexts = drawTexts(taps).filter((text, index, texts) =>
        texts.slice(Math.max(0, index - 20), index).includes(text),
      );
      expect(repeatedTexts).toEqual([]);
    }),
  );
});

test('when every candidate is recent, the one shown longest ago is drawn', () => {
  const texts = ['a', 'b', 'c'].map(id => ({
    id,
    moodIds: ['hope'],
    premium: false,
  }));
  const taps = Array(7).fill({ moodId: 'hope', random: 0.99 });
  expect(
    drawTexts(taps, { texts })
      .map(text => text.id)
      .join(''),
  ).toBe('cbacbac');
});

test('a Premium user can draw a Premium text', () => {
  const texts = [{ id: 'a', moodIds: ['hope'], premium: true }];
  expect(
    drawTexts([{ moodId: 'hope', random: 0 }], {
      texts,
      limits: PREMIUM_LIMITS,
    }),
  ).toEqual(texts);
});
