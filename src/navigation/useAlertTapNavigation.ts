import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { useServices } from '../state/hooks';

/** Tells mounted screens of a tap, since the notifier takes only one listener. */
export const ALERT_TAPPED_EVENT = 'alertTapped';

/** Opens the screen of a tapped alert, including the tap that started the app. */
export function useAlertTapNavigation(): void {
  const { notifier } = useServices();
  const linkTo = useLinkTo();
  useEffect(
    () =>
      notifier.subscribeToTaps(path => {
        DeviceEventEmitter.emit(ALERT_TAPPED_EVENT);
        linkTo(`/${path}`);
      }),
    [notifier, linkTo],
  );
}
