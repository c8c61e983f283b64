import type { PrayerAlert } from '../../src/alerts/tables';
import { PRAYER_NAMES, type PrayerName } from '../../src/prayer/types';

/** Returns the `prayers` field of the `alertSettings` document. */
export function enablePrayers(
  enabledNames: readonly PrayerName[] = PRAYER_NAMES,
): Record<string, PrayerAlert> {
  return Object.fromEntries(
    PRAYER_NAMES.map(name => [
      name,
      { enabled: enabledNames.includes(name), silent: false },
    ]),
  );
}
