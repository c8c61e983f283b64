import type {
  LocationPermission,
  LocationService,
} from '../../src/services/locationService';
import { SAMPLE_POSITIONS } from '../sampleData/cities';
import type { StandInContext } from './context';

export interface LocationState {
  permission: LocationPermission;
  /** `hanging` never settles. */
  signal: 'available' | 'unavailable' | 'hanging';
  position: keyof typeof SAMPLE_POSITIONS;
  accuracyKm: number;
}

export function createLocationStandIn({
  controls,
}: StandInContext): LocationService {
  const control = controls.create<LocationState>('location', {
    permission: 'granted',
    signal: 'available',
    position: 'istanbul',
    accuracyKm: 2,
  });
  return {
    requestPermission: async () => control.get().permission,
    async getCurrentFix() {
      const { signal, position, accuracyKm } = control.get();
      if (signal === 'hanging') {
        return new Promise(() => {});
      }
      return signal === 'available'
        ? { fix: { ...SAMPLE_POSITIONS[position], accuracyKm } }
        : { failure: 'unavailable' };
    },
  };
}
