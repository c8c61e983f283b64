import { Coordinates as AdhanCoordinates, Qibla } from 'adhan';
import { getDistanceKm } from '../places/distance';
import type { Coordinates } from '../services/geoService';

const KAABA: Coordinates = { lat: 21.4225, lng: 39.8262 };

/** Within this radius, the user may be on another side of the Kaaba than the city's center. */
const NEAR_KAABA_RADIUS_KM = 20;

export function getKaabaDistanceKm(position: Coordinates): number {
  return getDistanceKm(position, KAABA);
}

/** Returns degrees clockwise from true north, or `null` near the Kaaba. */
export function getQiblaBearing(position: Coordinates): number | null {
  return getKaabaDistanceKm(position) < NEAR_KAABA_RADIUS_KM
    ? null
    : Qibla(new AdhanCoordinates(position.lat, position.lng));
}
