import type { Services } from '../services/services';
import { SECOND_MS } from '../time/units';
import { getGuidance, type Guidance, type QiblaTarget } from './guidance';

/** Neither platform reports a missing sensor; it only sends no readings. */
const FIRST_READING_TIMEOUT_MS = 2 * SECOND_MS;

export type CompassStatus =
  { kind: 'starting' | 'unavailable' } | { kind: 'live'; guidance: Guidance };

/** Reports each status and plays a haptic on reaching `target`. Returns the stop function. */
export function watchCompass(
  { compass, haptics }: Pick<Services, 'compass' | 'haptics'>,
  target: QiblaTarget,
  onStatus: (status: CompassStatus) => void,
): () => void {
  let previous: Guidance | undefined;
  onStatus({ kind: 'starting' });
  const timeout = setTimeout(
    () => onStatus({ kind: 'unavailable' }),
    FIRST_READING_TIMEOUT_MS,
  );
  const unsubscribe = compass.subscribe(reading => {
    clearTimeout(timeout);
    const guidance = getGuidance(target, reading, previous);
    if (guidance.isAligned && !previous?.isAligned) {
      haptics.play('tap');
    }
    previous = guidance;
    onStatus({ kind: 'live', guidance });
  });
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}
