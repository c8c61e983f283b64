import type { Coordinates } from './geoService';

export interface LocationFix extends Coordinates {
  /** The radius within which the device is. */
  accuracyKm: number;
}

/** `disabled`: location is switched off for the whole device. */
export type LocationPermission = 'granted' | 'denied' | 'disabled';

export type LocationFailure = 'denied' | 'disabled' | 'unavailable';

export type LocationResult =
  { fix: LocationFix } | { failure: LocationFailure };

export interface LocationService {
  /** Waits for the user's answer if the system asks. */
  requestPermission(): Promise<LocationPermission>;
  /** Reports `unavailable` if there is no fix within `timeoutMs`. */
  getCurrentFix(timeoutMs: number): Promise<LocationResult>;
}
