import fc from 'fast-check';
import { createSampleProgress } from '../../dev/sampleData/programs';
import { mergeCompletions } from '../../src/programs/completions';
import {
  completeDay,
  createProgress,
  getDayStatus,
  mergeProgress,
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
  const firstRun = createSampleProgress('gratitude', 2, TODAY);
  const olderUnfinishedRun = createSampleProgress('gratitude', 5, '2026-03-01');
  const olderCompletedRun = createSampleProgress('gratitude', 7, '2026-03-03');
  const restartedRun = resetProgress(olderCompletedRun);
  const secondRun = completeDay(restartedRun, 1, Date.parse(TODAY), TODAY);

  test.each([
    ['a second run over an older completed run', secondRun, olderCompletedRun],
    [
      'a second run over an older unfinished run',
      secondRun,
      olderUnfinishedRun,
    ],
    ['a restart over the run that it reset', restartedRun, olderCompletedRun],
    ['a first run over an older completed run', firstRun, olderCompletedRun],
  ])('keeps %s', (_, stored, imported) => {
    expect(mergeProgress(stored, imported)).toBe(stored);
  });

  test('takes the imported run if its completion is later', () => {
    expect(mergeProgress(olderCompletedRun, secondRun)).toBe(secondRun);
  });

  test('replaces a first run with a further, unfinished run', () => {
    expect(mergeProgress(firstRun, olderUnfinishedRun)).toBe(
      olderUnfinishedRun,
    );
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
