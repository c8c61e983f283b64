import { AppState, Dimensions, Linking, PixelRatio } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { DeviceInfo, DeviceService } from '../src/services/deviceService';

const FIRST_SCREEN_DELAY_MS = 500;

function getAppState(): DeviceInfo['appState'] {
  const state = AppState.currentState;
  // iOS reports 'unknown' until the launch has finished.
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const deviceService: DeviceService = {
  getInfo: () => ({
    appState: getAppState(),
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    languageCodes: getLocales().map(locale => locale.languageCode),
    country: getCountry(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
    fontScale: PixelRatio.getFontScale(),
  }),
  subscribe(listener) {
    const subscriptions = [
      AppState.addEventListener('change', listener),
      // A change of the system's text size arrives as a dimensions event.
      Dimensions.addEventListener('change', listener),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
  openUrl: url => Linking.openURL(url),
  waitForFirstScreen: () =>
    new Promise(resolve => setTimeout(resolve, FIRST_SCREEN_DELAY_MS)),
  openAppSettings: () => Linking.openSettings(),
};
