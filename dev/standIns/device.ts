import type {
  DeviceInfo,
  DeviceService,
} from '../../src/services/deviceService';
import type { StandInContext } from './context';

/** Values that replace the real device's. */
export type DeviceState = Partial<DeviceInfo>;

export function createDeviceStandIn(
  { controls }: StandInContext,
  device: DeviceService,
): DeviceService {
  const control = controls.create<DeviceState>('device', {});
  return {
    ...device,
    getInfo: () => ({ ...device.getInfo(), ...control.get() }),
    subscribe(listener) {
      const unsubscribers = [device, control, controls.get('clock')].map(
        source => source.subscribe(listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
