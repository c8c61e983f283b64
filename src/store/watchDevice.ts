import type { Services } from '../services/services';
import {
  floorToMinute,
  refreshDeviceState,
  selectCurrentMinute,
  selectIsForeground,
} from '../state/deviceSlice';
import { startSecondTicker } from '../time/startSecondTicker';
import type { Instant } from '../time/units';
import type { AppStore } from './store';

/** Keeps the device slice current. No timer runs in the background. Returns the stop function. */
export function watchDevice(
  store: AppStore,
  { clock, device }: Services,
): () => void {
  let stopTicker: (() => void) | undefined;

  // Checking each second also catches a clock that was set forward or back.
  function handleTick(now: Instant): void {
    if (floorToMinute(now) !== selectCurrentMinute(store.getState())) {
      store.dispatch(refreshDeviceState());
    }
  }

  function handleDeviceChange(): void {
    store.dispatch(refreshDeviceState());
    stopTicker?.();
    stopTicker = selectIsForeground(store.getState())
      ? startSecondTicker(() => clock.now(), handleTick)
      : undefined;
  }

  handleDeviceChange();
  const unsubscribe = device.subscribe(handleDeviceChange);
  return () => {
    unsubscribe();
    stopTicker?.();
  };
}
