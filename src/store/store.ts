import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { alertsSlice } from '../alerts/alertsSlice';
import { dhikrSlice } from '../dhikr/dhikrSlice';
import { journalSlice } from '../journal/journalSlice';
import { librarySlice } from '../library/librarySlice';
import { premiumSlice } from '../premium/premiumSlice';
import { deviceSlice, readDeviceState } from '../state/deviceSlice';
import { launchSlice } from '../state/launchSlice';
import type {
  AppDispatch,
  RootState,
  StartListening,
  ThunkContext,
} from '../state/types';
import { storageSlice } from '../storage/storageSlice';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const rootReducer = combineSlices(
  alertsSlice,
  deviceSlice,
  dhikrSlice,
  journalSlice,
  launchSlice,
  librarySlice,
  premiumSlice,
  storageSlice,
);

export function createAppStore(context: ThunkContext): {
  store: AppStore;
  startListening: StartListening;
} {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkContext
  >({ extra: context });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { device: readDeviceState(context.services) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk every journal entry on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  return { store, startListening: listeners.startListening };
}
