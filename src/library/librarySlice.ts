import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ContentBundle } from './bundleSchema';

interface LibraryState {
  /** The built-in bundle or a newer download; `null` until launch has read it. */
  bundle: ContentBundle | null;
  isRefreshing: boolean;
}

declare module '../state/types' {
  interface RootState {
    library: LibraryState;
  }
}

const initialState: LibraryState = {
  bundle: null,
  isRefreshing: false,
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    bundleActivated(state, action: PayloadAction<ContentBundle>) {
      state.bundle = action.payload;
    },
    refreshStarted(state) {
      state.isRefreshing = true;
    },
    refreshFinished(state) {
      state.isRefreshing = false;
    },
  },
  selectors: {
    selectLoadedBundle: state => state.bundle,
    selectIsRefreshing: state => state.isRefreshing,
  },
});

export const { bundleActivated, refreshStarted, refreshFinished } =
  librarySlice.actions;
export const { selectLoadedBundle, selectIsRefreshing } =
  librarySlice.selectors;
