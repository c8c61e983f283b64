import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../state/hooks';

/** Opens the screen of a tapped alert, including the tap that started the app. */
export function useAlertTapNavigation(): void {
  const { notifier } = useServices();
  const linkTo = useLinkTo();
  useEffect(
    () => notifier.subscribeToTaps(path => linkTo(`/${path}`)),
    [notifier, linkTo],
  );
}
