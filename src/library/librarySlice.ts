import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ContentBundle } from './bundleSchema';

interface LibraryState {
  /** Set only to a valid bundle that is newer than the built-in one. */
  downloadedBundle: ContentBundle | null;
  isRefreshing: boolean;
}

declare module '../state/types' {
  interface RootState {
    library: LibraryState;
  }
}

const initialState: LibraryState = {
  downloadedBundle: null,
  isRefreshing: false,
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    bundleActivated(state, action: PayloadAction<ContentBundle>) {
      state.downloadedBundle = action.payload;
    },
    refreshStarted(state) {
      state.isRefreshing = true;
    },
    refreshFinished(state) {
      state.isRefreshing = false;
    },
  },
  selectors: {
    selectDownloadedBundle: state => state.downloadedBundle,
    selectIsRefreshing: state => state.isRefreshing,
  },
});

export const { bundleActivated, refreshStarted, refreshFinished } =
  librarySlice.actions;
export const { selectDownloadedBundle, selectIsRefreshing } =
  librarySlice.selectors;
