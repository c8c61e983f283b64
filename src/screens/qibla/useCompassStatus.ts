import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { QiblaTarget } from '../../qibla/guidance';
import { watchCompass, type CompassStatus } from '../../qibla/watchCompass';
import { selectIsForeground } from '../../state/deviceSlice';
import { useAppSelector, useServices } from '../../state/hooks';

/** Runs the sensor only while the screen is visible. */
export function useCompassStatus({
  bearing,
  declination,
}: QiblaTarget): CompassStatus {
  const services = useServices();
  const isFocused = useIsFocused();
  const isVisible = useAppSelector(selectIsForeground) && isFocused;
  const [status, setStatus] = useState<CompassStatus>({ kind: 'starting' });
  useEffect(() => {
    if (isVisible) {
      return watchCompass(services, { bearing, declination }, setStatus);
    }
  }, [services, isVisible, bearing, declination]);
  return status;
}
