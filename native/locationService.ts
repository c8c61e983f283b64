import { PermissionsAndroid, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import type {
  LocationPermission,
  LocationResult,
  LocationService,
} from '../src/services/locationService';
import { MINUTE_MS } from '../src/time/units';

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;
const METERS_PER_KM = 1000;

async function requestAndroidPermission(): Promise<LocationPermission> {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  if (result !== PermissionsAndroid.RESULTS.GRANTED) {
    return 'denied';
  }
  return (await isLocationEnabled()) ? 'granted' : 'disabled';
}

async function requestIosPermission(): Promise<LocationPermission> {
  const result = await Geolocation.requestAuthorization('whenInUse');
  return result === 'restricted' ? 'denied' : result;
}

function getCurrentFix(timeoutMs: number): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          fix: {
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyKm: coords.accuracy / METERS_PER_KM,
          },
        }),
      ({ code }) =>
        resolve({
          failure:
            code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        accuracy: { android: 'balanced', ios: 'kilometer' },
        timeout: timeoutMs,
        maximumAge: MAX_FIX_AGE_MS,
        // Skips Google's "improve location accuracy" dialog, which would outlast the timeout.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
  });
}

export const locationService: LocationService = {
  requestPermission:
    Platform.OS === 'android' ? requestAndroidPermission : requestIosPermission,
  getCurrentFix,
};
