import { getNightLength, type TwilightPrayer } from './estimates';
import { MINUTES_PER_DAY } from './sun';
import type { DayMinutes } from './types';

/** The ratio of the Fajr angle to the Isha angle. */
const DAWN_TO_DUSK_RATIO = 18 / 16;

/** Minutes by which a ramp moves each time, from the window's edge outward. */
const RAMP_SHIFTS = { fajr: 20, isha: -20 };

/** Bounds the search for a ramp's end; real ramps are under 70 days. */
const MAX_RAMP_DAYS = 120;

/** Estimated times by epoch day. A day without an entry keeps its regular time. */
type SummerTimes = Record<TwilightPrayer, Map<number, number>>;

type GetRegularDay = (epochDay: number) => DayMinutes;
type HasDawn = (epochDay: number) => boolean;
type Direction = -1 | 1;

/** The window is the run of days without dawn, or the solstice alone if there is none. */
function findWindowEdge(
  solsticeDay: number,
  direction: Direction,
  hasDawn: HasDawn,
): number {
  let edgeDay = solsticeDay;
  while (!hasDawn(edgeDay + direction)) {
    edgeDay += direction;
  }
  return edgeDay;
}

/** Returns a third of the time from Maghrib to Fajr, as a fraction of the night. */
function getDuskFraction(referenceDay: DayMinutes): number {
  const maghribToFajr =
    MINUTES_PER_DAY + referenceDay.fajr - referenceDay.maghrib;
  return maghribToFajr / 3 / getNightLength(referenceDay);
}

function estimateWindowTime(
  prayer: TwilightPrayer,
  day: DayMinutes,
  duskFraction: number,
): number {
  const duskLength = duskFraction * getNightLength(day);
  return prayer === 'fajr'
    ? day.sunrise - DAWN_TO_DUSK_RATIO * duskLength
    : day.maghrib + duskLength;
}

/** Lists the days beyond `edgeDay` whose regular time is nearer to midnight than `rampEnd`. */
function listRampDays(
  prayer: TwilightPrayer,
  edgeDay: number,
  direction: Direction,
  rampEnd: number,
  getRegularDay: GetRegularDay,
): number[] {
  const rampDays: number[] = [];
  for (let distance = 1; distance <= MAX_RAMP_DAYS; distance += 1) {
    const epochDay = edgeDay + direction * distance;
    const regularTime = getRegularDay(epochDay)[prayer];
    if (prayer === 'fajr' ? regularTime >= rampEnd : regularTime <= rampEnd) {
      break;
    }
    rampDays.push(epochDay);
  }
  return rampDays;
}

/** Calculates Fajr and Isha for a northern summer: its window and a linear ramp on each side. */
export function calculateSummerTimes(
  solsticeDay: number,
  hasDawn: HasDawn,
  getRegularDay: GetRegularDay,
): SummerTimes {
  const firstDay = findWindowEdge(solsticeDay, -1, hasDawn);
  const lastDay = findWindowEdge(solsticeDay, 1, hasDawn);
  const referenceDay = hasDawn(firstDay) ? solsticeDay : firstDay - 1;
  const duskFraction = getDuskFraction(getRegularDay(referenceDay));
  const times: SummerTimes = { fajr: new Map(), isha: new Map() };

  function addRamp(
    prayer: TwilightPrayer,
    edgeDay: number,
    direction: Direction,
  ): void {
    const edgeTime = estimateWindowTime(
      prayer,
      getRegularDay(edgeDay),
      duskFraction,
    );
    const shift = RAMP_SHIFTS[prayer];
    const rampDays = listRampDays(
      prayer,
      edgeDay,
      direction,
      edgeTime + shift,
      getRegularDay,
    );
    rampDays.forEach((epochDay, index) => {
      const progress = (index + 1) / rampDays.length;
      times[prayer].set(epochDay, edgeTime + shift * progress);
    });
  }

  for (let epochDay = firstDay; epochDay <= lastDay; epochDay += 1) {
    const day = getRegularDay(epochDay);
    times.fajr.set(epochDay, estimateWindowTime('fajr', day, duskFraction));
    times.isha.set(epochDay, estimateWindowTime('isha', day, duskFraction));
  }
  addRamp('fajr', firstDay, -1);
  addRamp('isha', firstDay, -1);
  addRamp('fajr', lastDay, 1);
  addRamp('isha', lastDay, 1);
  return times;
}
