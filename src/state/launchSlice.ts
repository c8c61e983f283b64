import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LaunchFailure = 'readFailed' | 'newerFormat';

interface LaunchState {
  status: 'loading' | 'ready' | LaunchFailure;
}

declare module './types' {
  interface RootState {
    launch: LaunchState;
  }
}

const initialState: LaunchState = { status: 'loading' };

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    /** Stored data is loaded. Also dispatched in a background run. */
    launchSucceeded(state) {
      state.status = 'ready';
    },
    launchFailed(state, action: PayloadAction<LaunchFailure>) {
      state.status = action.payload;
    },
  },
  selectors: { selectLaunchStatus: state => state.status },
});

export const { launchSucceeded, launchFailed } = launchSlice.actions;
export const { selectLaunchStatus } = launchSlice.selectors;
