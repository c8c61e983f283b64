import { createSelector } from '@reduxjs/toolkit';
import { selectLanguage } from '../settings/selectors';
import type { RootState } from '../state/types';
import { selectRow } from '../storage/selectors';
import type { ContentBundle, LibraryText, Mood } from './bundleSchema';
import { formatCitation } from './formatSource';
import { selectLoadedBundle } from './librarySlice';
import { retainedTexts } from './tables';

export function selectBundle(state: RootState): ContentBundle {
  const bundle = selectLoadedBundle(state);
  if (!bundle) {
    throw new Error(
      'selectBundle was called before loadBuiltInBundle resolved',
    );
  }
  return bundle;
}

export const selectTextsById = createSelector(
  [selectBundle],
  bundle => new Map(bundle.texts.map(text => [text.id, text])),
);

/** Also finds a withdrawn text, once `useLibraryText` has loaded its retained copy. */
export function selectTextById(
  state: RootState,
  textId: string,
): LibraryText | undefined {
  return (
    selectTextsById(state).get(textId) ??
    selectRow(state, retainedTexts, textId)
  );
}

/** The moods in display order. */
export const selectMoods = createSelector([selectBundle], bundle =>
  [...bundle.moods].sort((first, second) => first.order - second.order),
);

export function selectMoodById(
  state: RootState,
  moodId: string | null | undefined,
): Mood | undefined {
  return selectBundle(state).moods.find(mood => mood.id === moodId);
}

export function selectCitation(state: RootState, source: string): string {
  return formatCitation(source, selectLanguage(state), selectBundle(state));
}
