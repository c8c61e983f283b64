import { useEffect } from 'react';
import { DeviceEventEmitter, Linking } from 'react-native';
import { selectIsForeground } from '../state/deviceSlice';
import { useAppSelector } from '../state/hooks';
import { ALERT_TAPPED_EVENT } from './useAlertTapNavigation';

/**
 * Calls `reset` when the app leaves the foreground, and on each link or alert tap.
 * Those carry no date, so the screen that they open must show today.
 */
export function useResetOnReentry(reset: () => void): void {
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (!isForeground) {
      reset();
    }
  }, [isForeground, reset]);

  useEffect(() => {
    const subscriptions = [
      Linking.addEventListener('url', reset),
      DeviceEventEmitter.addListener(ALERT_TAPPED_EVENT, reset),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [reset]);
}
