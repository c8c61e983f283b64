export interface CompassReading {
  /** Where the top of the screen points, in degrees clockwise from magnetic north. */
  magneticHeading: number;
  /** The largest expected error; `null` if the platform does not report it. */
  accuracyDegrees: number | null;
}

export interface Compass {
  /**
   * Runs the sensor for one subscriber until the returned function is called.
   * Without a working sensor, `listener` is never called.
   */
  subscribe(listener: (reading: CompassReading) => void): () => void;
}
