import type { Clock } from '../../src/services/clock';
import type { Instant } from '../../src/time/units';
import type { ControlRegistry } from '../controls';

export interface ClockState {
  offsetMs: number;
  /** If set, the clock stands still at this instant. */
  frozenAt: Instant | null;
}

export function createClockStandIn(controls: ControlRegistry): Clock {
  const control = controls.create<ClockState>('clock', {
    offsetMs: 0,
    frozenAt: null,
  });
  return {
    now: () => control.get().frozenAt ?? Date.now() + control.get().offsetMs,
  };
}
