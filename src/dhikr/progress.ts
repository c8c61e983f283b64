import type { DhikrPhrase, DhikrSet } from './sets';
import { MAX_DHIKR_COUNT } from './tables';

/** In an open set, the ring fills once for each string of 33 prayer beads. */
const ROUND_LENGTH = 33;

export interface DhikrProgress {
  phrase?: DhikrPhrase;
  stepIndex: number;
  /** The repetitions of the current phrase so far. */
  phraseCount: number;
  /** `undefined` in an open set. */
  phraseTarget?: number;
  ringFraction: number;
  /** True if the last tap completed a phrase or a round. */
  isAtBoundary: boolean;
  isFinished: boolean;
}

export function getMaxCount(set: DhikrSet): number {
  return set.kind === 'open'
    ? MAX_DHIKR_COUNT
    : set.steps.reduce((sum, step) => sum + step.repetitions, 0);
}

/** `count` is the number of taps across all phrases of `set`. */
export function getProgress(set: DhikrSet, count: number): DhikrProgress {
  if (set.kind === 'open') {
    const isAtBoundary = count > 0 && count % ROUND_LENGTH === 0;
    return {
      phrase: set.phrase,
      stepIndex: 0,
      phraseCount: count,
      ringFraction: isAtBoundary ? 1 : (count % ROUND_LENGTH) / ROUND_LENGTH,
      isAtBoundary,
      isFinished: false,
    };
  }
  let stepIndex = 0;
  // A content update may have shortened the set since `count` was stored.
  let phraseCount = Math.min(count, getMaxCount(set));
  while (
    stepIndex < set.steps.length - 1 &&
    phraseCount >= set.steps[stepIndex].repetitions
  ) {
    phraseCount -= set.steps[stepIndex].repetitions;
    stepIndex += 1;
  }
  const { phrase, repetitions } = set.steps[stepIndex];
  const isFinished = phraseCount === repetitions;
  return {
    phrase,
    stepIndex,
    phraseCount,
    phraseTarget: repetitions,
    ringFraction: phraseCount / repetitions,
    isAtBoundary: isFinished || (count > 0 && phraseCount === 0),
    isFinished,
  };
}
