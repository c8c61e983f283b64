export const MINUTES_PER_DAY = 1440;
export const MINUTES_PER_DEGREE = 4;

const RADIANS_PER_DEGREE = Math.PI / 180;
const J2000_EPOCH_DAY = 10957.5;

export interface SunPosition {
  declination: number;
  /** Minutes by which the true sun is ahead of the mean sun. */
  equationOfTime: number;
}

function sin(degrees: number): number {
  return Math.sin(degrees * RADIANS_PER_DEGREE);
}

function cos(degrees: number): number {
  return Math.cos(degrees * RADIANS_PER_DEGREE);
}

function toDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

/** Returns the equivalent angle from -180 to 180. */
function normalizeAngle(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** The sun at 00:00 UTC of `epochDay` (Meeus, Astronomical Algorithms, ch. 25). Angles are degrees. */
export function getSunPosition(epochDay: number): SunPosition {
  const elapsedDays = epochDay - J2000_EPOCH_DAY;
  const meanAnomaly = 357.5291 + 0.98560028 * elapsedDays;
  const lunarNode = 125.04 - 0.052954 * elapsedDays;
  const meanLongitude =
    280.4608 + 0.98564736 * elapsedDays - 0.0048 * sin(lunarNode);
  const longitude =
    meanLongitude + 1.9146 * sin(meanAnomaly) + 0.02 * sin(2 * meanAnomaly);
  const obliquity =
    23.4393 - 0.000000356 * elapsedDays + 0.00256 * cos(lunarNode);
  const rightAscension = toDegrees(
    Math.atan2(cos(obliquity) * sin(longitude), cos(longitude)),
  );
  return {
    declination: toDegrees(Math.asin(sin(obliquity) * sin(longitude))),
    equationOfTime:
      MINUTES_PER_DEGREE * normalizeAngle(meanLongitude - rightAscension),
  };
}

/** Returns minutes after 00:00 UTC. */
export function getSolarNoon(lng: number, sun: SunPosition): number {
  return MINUTES_PER_DAY / 2 - MINUTES_PER_DEGREE * lng - sun.equationOfTime;
}

/**
 * Returns the minutes between solar noon and the sun's passing of `altitude`:
 * Infinity if it stays above that altitude all day, 0 if it stays below.
 */
export function getMinutesFromNoon(
  altitude: number,
  lat: number,
  { declination }: SunPosition,
): number {
  const hourAngleCosine =
    (sin(altitude) - sin(lat) * sin(declination)) /
    (cos(lat) * cos(declination));
  if (hourAngleCosine < -1) {
    return Infinity;
  }
  return (
    MINUTES_PER_DEGREE * toDegrees(Math.acos(Math.min(hourAngleCosine, 1)))
  );
}

export function getNoonAltitude(lat: number, sun: SunPosition): number {
  return 90 - Math.abs(lat - sun.declination);
}

export function getMidnightAltitude(lat: number, sun: SunPosition): number {
  return Math.abs(lat + sun.declination) - 90;
}

/** Returns the altitude at which a shadow exceeds its noon length by `shadowFactor` object heights. */
export function getShadowAltitude(
  shadowFactor: number,
  noonAltitude: number,
): number {
  const noonShadow = cos(noonAltitude) / sin(noonAltitude);
  return toDegrees(Math.atan(1 / (shadowFactor + noonShadow)));
}
