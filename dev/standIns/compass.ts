import type { Compass, CompassReading } from '../../src/services/compass';
import type { StandInContext } from './context';

export interface CompassState extends CompassReading {
  hasSensor: boolean;
  /** Set by the stand-in: true while the app is subscribed. */
  isRunning: boolean;
}

export function createCompassStandIn({ controls }: StandInContext): Compass {
  const control = controls.create<CompassState>('compass', {
    magneticHeading: 100,
    accuracyDegrees: 10,
    hasSensor: true,
    isRunning: false,
  });
  return {
    subscribe(listener) {
      const unsubscribe = control.subscribe(() => {
        const { hasSensor, magneticHeading, accuracyDegrees } = control.get();
        if (hasSensor) {
          listener({ magneticHeading, accuracyDegrees });
        }
      });
      // This change also sends the first reading.
      control.set({ isRunning: true });
      return () => {
        unsubscribe();
        control.set({ isRunning: false });
      };
    },
  };
}
