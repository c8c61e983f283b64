import type { CompassReading } from '../services/compass';
import { getShortestRotation } from './angles';

/** Hysteresis: the gap keeps an unsteady hand from toggling the alignment. */
const ENTER_ALIGNMENT_DEGREES = 3;
const EXIT_ALIGNMENT_DEGREES = 6;

const MAX_CALIBRATED_ERROR_DEGREES = 25;

export interface QiblaTarget {
  bearing: number;
  declination: number;
}

export interface Guidance {
  /** From true north. Unwrapped for animation: 359 is followed by 360, not 0. */
  heading: number;
  /** The rotation that remains; positive is to the right. */
  turnDegrees: number;
  isAligned: boolean;
  needsCalibration: boolean;
}

export function getGuidance(
  { bearing, declination }: QiblaTarget,
  { magneticHeading, accuracyDegrees }: CompassReading,
  previous?: Guidance,
): Guidance {
  const trueHeading = magneticHeading + declination;
  const turnDegrees = getShortestRotation(trueHeading, bearing);
  const toleranceDegrees = previous?.isAligned
    ? EXIT_ALIGNMENT_DEGREES
    : ENTER_ALIGNMENT_DEGREES;
  return {
    heading: previous
      ? previous.heading + getShortestRotation(previous.heading, trueHeading)
      : trueHeading,
    turnDegrees,
    isAligned: Math.abs(turnDegrees) <= toleranceDegrees,
    needsCalibration:
      accuracyDegrees !== null &&
      accuracyDegrees > MAX_CALIBRATED_ERROR_DEGREES,
  };
}
