import fc from 'fast-check';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { createHijriConfig } from '../../src/calendar/hijri';
import {
  ADJUSTMENT_DAY_OPTIONS,
  CALENDAR_SOURCES,
} from '../../src/calendar/tables';
import { addDays } from '../../src/time/isoDate';

export function createConfig(source, adjustmentDays = 0) {
  return createHijriConfig(
    { source, adjustmentDays },
    BUILT_IN_BUNDLE.diyanetMonths,
  );
}

export const dateArbitrary = fc
  .integer({ min: 0, max: 40 * 365 })
  .map(dayCount => addDays('2010-01-01', dayCount));

export const configArbitrary = fc
  .tuple(
    fc.constantFrom(...CALENDAR_SOURCES),
    fc.constantFrom(...ADJUSTMENT_DAY_OPTIONS),
  )
  .map(([source, adjustmentDays]) => createConfig(source, adjustmentDays));
