import fc from 'fast-check';
import { createSampleProgress } from '../../dev/sampleData/programs';
import { mergeCompletions } from '../../src/programs/completions';
import {
  completeDay,
  createProgress,
  getDayStatus,
  keepFurtherProgress,
  resetProgress,
} from '../../src/programs/progress';
import { addDays } from '../../src/time/isoDate';

const TODAY = '2027-01-15';

describe('day order', () => {
  test.each([
    [0, 'not_started'],
    [1, 'active'],
    [6, 'active'],
    [7, 'completed'],
  ])('with %i completed days the state is %s', (completedCount, expected) => {
    expect(createSampleProgress('gratitude', completedCount).state).toBe(
      expected,
    );
  });

  test.each([
    ['today', TODAY, 'tomorrow'],
    ['yesterday', '2027-01-14', 'available'],
    ['a year ago', '2026-01-15', 'available'],
    ['in a zone that is one date ahead', '2027-01-16', 'tomorrow'],
    ['while the clock was years ahead', '2035-06-01', 'available'],
  ])('after day 1 was done %s (%s), day 2 is "%s"', (_, lastDate, expected) => {
    const progress = createSampleProgress('gratitude', 1, lastDate);
    expect(getDayStatus(progress, 2, TODAY)).toBe(expected);
  });

  test('a day cannot be completed before the previous one', () => {
    const progress = createSampleProgress('gratitude', 1);
    expect(completeDay(progress, 3, Date.parse(TODAY), TODAY)).toBe(progress);
  });

  test('restarting does not allow a second completion on the same date', () => {
    const progress = resetProgress(createSampleProgress('gratitude', 1, TODAY));
    expect(getDayStatus(progress, 1, TODAY)).toBe('tomorrow');
  });
});

describe('clock changes', () => {
  const dateArbitrary = fc
    .oneof(
      fc.integer({ min: -3, max: 3 }),
      fc.integer({ min: -4000, max: 4000 }),
    )
    .map(dayOffset => addDays(TODAY, dayOffset));

  test('no sequence of dates and attempts loses or skips a day', () => {
    const attemptArbitrary = fc.tuple(
      dateArbitrary,
      fc.integer({ min: 0, max: 8 }),
    );
    fc.assert(
      fc.property(fc.array(attemptArbitrary, { minLength: 40 }), attempts => {
        let progress = createProgress('gratitude');
        for (const [date, dayIndex] of attempts) {
          const previousDays = progress.completedDays;
          progress = completeDay(progress, dayIndex, Date.parse(date), date);
          expect([
            previousDays,
            [...previousDays, previousDays.length + 1],
          ]).toContainEqual(progress.completedDays);
        }
      }),
    );
  });

  test('the next day is available within two days, whatever the clock was', () => {
    fc.assert(
      fc.property(dateArbitrary, lastDate => {
        const progress = createSampleProgress('gratitude', 1, lastDate);
        const statuses = [0, 1, 2].map(dayOffset =>
          getDayStatus(progress, 2, addDays(TODAY, dayOffset)),
        );
        expect(statuses).toContain('available');
      }),
    );
  });
});

describe('import', () => {
  test('keeps the further progress, even if it is older', () => {
    const further = createSampleProgress('gratitude', 5, '2026-03-01');
    const newer = createSampleProgress('gratitude', 2, TODAY);
    expect(keepFurtherProgress(further, newer)).toBe(further);
    expect(keepFurtherProgress(newer, further)).toBe(further);
  });

  test('keeps the newer of two equally far runs', () => {
    const older = createSampleProgress('gratitude', 2, '2026-03-01');
    const newer = createSampleProgress('gratitude', 2, TODAY);
    expect(keepFurtherProgress(older, newer)).toBe(newer);
    expect(keepFurtherProgress(newer, older)).toBe(newer);
  });

  test('merges the completions of a date without duplicates', () => {
    const gratitude = { programId: 'gratitude', dayIndex: 1 };
    const patience = { programId: 'patience', dayIndex: 1 };
    expect(
      mergeCompletions(
        { date: TODAY, completions: [gratitude] },
        { date: TODAY, completions: [patience, { ...gratitude }] },
      ).completions,
    ).toEqual([gratitude, patience]);
  });
});
