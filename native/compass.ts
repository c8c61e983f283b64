import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import { shallowEqual } from 'react-redux';
import type { Compass, CompassReading } from '../src/services/compass';

/**
 * Android compares with the last heading of the previous subscription, so with
 * any filter a phone that lies still would seem to have no sensor.
 */
const HEADING_FILTER_DEGREES = 0;

export const compass: Compass = {
  subscribe(listener) {
    let previousReading: CompassReading | undefined;
    CompassHeading.start(
      HEADING_FILTER_DEGREES,
      ({ heading, accuracy }: { heading: number; accuracy: number }) => {
        const reading = {
          magneticHeading: Math.round(heading),
          // Android sends the constant 1.
          accuracyDegrees: Platform.OS === 'ios' ? Math.round(accuracy) : null,
        };
        // iOS marks an invalid heading with a negative accuracy.
        if (accuracy >= 0 && !shallowEqual(reading, previousReading)) {
          previousReading = reading;
          listener(reading);
        }
      },
    ).catch(() => {
      // A failed start sends no readings, which callers treat as a missing sensor.
    });
    return () => {
      CompassHeading.stop();
    };
  },
};
