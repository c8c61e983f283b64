import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state/types';
import { selectRow, selectRows } from '../storage/selectors';
import { deleteRow, saveRows, type WriteThunk } from '../storage/write';
import { retainText } from './retainText';
import { favorites } from './tables';

export function selectIsFavorite(state: RootState, textId: string): boolean {
  return selectRow(state, favorites, textId) !== undefined;
}

/** Newest first. */
export const selectFavoriteTextIds = createSelector(
  [(state: RootState) => selectRows(state, favorites)],
  rows =>
    Object.values(rows)
      .sort(
        (first, second) =>
          Date.parse(second.savedAt) - Date.parse(first.savedAt),
      )
      .map(favorite => favorite.textId),
);

export function addFavorite(textId: string): WriteThunk {
  return async (dispatch, _, { services }) => {
    const savedAt = new Date(services.clock.now()).toISOString();
    const isRetained = await dispatch(retainText(textId));
    return isRetained && dispatch(saveRows(favorites, [{ textId, savedAt }]));
  };
}

/** Keeps the retained copy, which a journal entry may also refer to. */
export function removeFavorite(textId: string): WriteThunk {
  return deleteRow(favorites, textId);
}
