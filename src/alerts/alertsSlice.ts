import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Alert, NotifierStatus } from '../services/notifier';

export interface SynchronizationResult {
  /** Sorted by trigger time. */
  scheduledAlerts: Alert[];
  hasFailed: boolean;
}

interface AlertsState extends SynchronizationResult {
  /** `null` until it is first read. */
  status: NotifierStatus | null;
  /** True once a permission request was denied in this process. */
  wasRequestDenied: boolean;
  /** True once a synchronization in this process had no failed call. */
  hasSynchronized: boolean;
}

declare module '../state/types' {
  interface RootState {
    alerts: AlertsState;
  }
}

const initialState: AlertsState = {
  status: null,
  wasRequestDenied: false,
  hasSynchronized: false,
  scheduledAlerts: [],
  hasFailed: false,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    statusReceived(state, { payload }: PayloadAction<NotifierStatus>) {
      state.status = payload;
    },
    permissionRequestDenied(state) {
      state.wasRequestDenied = true;
    },
    synchronizationFinished(
      state,
      { payload }: PayloadAction<SynchronizationResult>,
    ) {
      state.scheduledAlerts = payload.scheduledAlerts;
      state.hasFailed = payload.hasFailed;
      state.hasSynchronized ||= !payload.hasFailed;
    },
    synchronizationFailed(state) {
      state.hasFailed = true;
    },
  },
  selectors: {
    selectHasSynchronizationFailed: state => state.hasFailed,
    selectHasSynchronized: state => state.hasSynchronized,
    selectIsPermissionDenied: state => state.status?.permission === 'denied',
    selectNotifierStatus: state => state.status,
    selectScheduledAlerts: state => state.scheduledAlerts,
    selectWasRequestDenied: state => state.wasRequestDenied,
  },
});

export const {
  permissionRequestDenied,
  statusReceived,
  synchronizationFailed,
  synchronizationFinished,
} = alertsSlice.actions;

export const {
  selectHasSynchronizationFailed,
  selectHasSynchronized,
  selectIsPermissionDenied,
  selectNotifierStatus,
  selectScheduledAlerts,
  selectWasRequestDenied,
} = alertsSlice.selectors;
