import { useEffect } from 'react';
import { Linking } from 'react-native';
import { selectIsForeground } from '../state/deviceSlice';
import { useAppSelector } from '../state/hooks';

/**
 * Calls `reset` when the app leaves the foreground or receives a link. Alerts and
 * widgets carry no date, so the screen that they open must show today.
 */
export function useResetOnReentry(reset: () => void): void {
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (!isForeground) {
      reset();
    }
  }, [isForeground, reset]);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', reset);
    return () => subscription.remove();
  }, [reset]);
}
