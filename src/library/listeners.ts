import { isAnyOf } from '@reduxjs/toolkit';
import {
  appResumed,
  selectDeviceDate,
  selectIsForeground,
} from '../state/deviceSlice';
import { launchSucceeded } from '../state/launchSlice';
import type { RootState, StartListening } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { refreshBundle } from './refresh';
import { bundleDownload } from './tables';

function selectIsRefreshDue(state: RootState): boolean {
  const { checkedOn } = selectDocument(state, bundleDownload);
  return selectIsForeground(state) && checkedOn !== selectDeviceDate(state);
}

export function registerLibraryListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(launchSucceeded, appResumed),
    effect: async (_, { dispatch, getState }) => {
      if (selectIsRefreshDue(getState())) {
        await dispatch(refreshBundle());
      }
    },
  });
}
