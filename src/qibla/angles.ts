/** Returns the same direction in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns a whole degree from 0 to 359. */
export function roundBearing(degrees: number): number {
  return normalizeDegrees(Math.round(degrees));
}

/** Returns the rotation in [-180, 180) from `from` to `to`; positive is clockwise. */
export function getShortestRotation(from: number, to: number): number {
  return normalizeDegrees(to - from + 180) - 180;
}
