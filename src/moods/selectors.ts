import { createSelector } from '@reduxjs/toolkit';
import { selectTextsById } from '../library/selectors';
import { selectLimits } from '../premium/selectors';
import { selectDeviceDate } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { getTapsOnDate } from './drawRules';
import { drawStateDocument, type MoodTap } from './tables';

function selectTodaysTaps(state: RootState): MoodTap[] {
  return getTapsOnDate(
    selectDocument(state, drawStateDocument),
    selectDeviceDate(state),
  );
}

/** `Infinity` for Premium. */
export function selectRemainingTapCount(state: RootState): number {
  return Math.max(
    0,
    selectLimits(state).moodTapsPerDay - selectTodaysTaps(state).length,
  );
}

/** Each text drawn today once, latest first, without those withdrawn since. */
export const selectTodaysTexts = createSelector(
  [selectTodaysTaps, selectTextsById],
  (taps, textsById) => {
    const moodIdsByTextId = new Map(
      taps.flatMap(tap =>
        tap.textIds.map(textId => [textId, tap.moodId] as const),
      ),
    );
    return Array.from(moodIdsByTextId)
      .reverse()
      .flatMap(([textId, moodId]) => {
        const text = textsById.get(textId);
        return text ? [{ text, moodId }] : [];
      });
  },
);
