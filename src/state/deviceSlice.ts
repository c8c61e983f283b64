import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { DeviceInfo } from '../services/deviceService';
import type { IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/timeZone';
import { MINUTE_MS, type Instant } from '../time/units';
import type { Services } from '../services/services';
import type { AppThunk, RootState } from './types';

interface DeviceState extends DeviceInfo {
  /** The clock rounded down to the minute. Prayer times are whole minutes. */
  currentMinute: Instant;
}

declare module './types' {
  interface RootState {
    device: DeviceState;
  }
}

export const deviceSlice = createSlice({
  name: 'device',
  // createAppStore preloads this slice with readDeviceState.
  initialState: {} as DeviceState,
  reducers: {
    deviceStateChanged: (_, action: PayloadAction<DeviceState>) =>
      action.payload,
  },
  selectors: {
    selectAppState: state => state.appState,
    selectAppVersion: state => state.appVersion,
    selectCurrentMinute: state => state.currentMinute,
    selectDeviceCountry: state => state.country,
    selectDeviceLanguageCodes: state => state.languageCodes,
    selectDeviceTimeZone: state => state.timeZone,
    selectFontScale: state => state.fontScale,
    selectIsForeground: state => state.appState !== 'background',
    selectUses24HourClock: state => state.uses24HourClock,
  },
});

export const {
  selectAppState,
  selectAppVersion,
  selectCurrentMinute,
  selectDeviceCountry,
  selectDeviceLanguageCodes,
  selectDeviceTimeZone,
  selectFontScale,
  selectIsForeground,
  selectUses24HourClock,
} = deviceSlice.selectors;

/** The app came back from the background; the device slice is already current. */
export const appResumed = createAction('device/appResumed');

/** The date on the device's own clock, which may differ from the city's. */
export function selectDeviceDate(state: RootState): IsoDate {
  return getZonedDate(state.device.currentMinute, state.device.timeZone);
}

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function readDeviceState({ device, clock }: Services): DeviceState {
  return { ...device.getInfo(), currentMinute: floorToMinute(clock.now()) };
}

export function refreshDeviceState(): AppThunk {
  return (dispatch, getState, { services }) => {
    const wasForeground = selectIsForeground(getState());
    dispatch(deviceSlice.actions.deviceStateChanged(readDeviceState(services)));
    if (!wasForeground && selectIsForeground(getState())) {
      dispatch(appResumed());
    }
  };
}
