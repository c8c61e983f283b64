import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { DrawRequest } from '../../moods/drawRules';
import { drawText } from '../../moods/drawText';
import { useAppDispatch } from '../../state/hooks';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface DrawControl {
  /** True while `requestDraw` ignores calls, so that a double tap costs one draw. */
  isThrottled: boolean;
  /** Calls `onDrawn` with the text's id, or opens the paywall at a limit. */
  requestDraw: (
    request: DrawRequest,
    onDrawn: (textId: string) => void,
  ) => Promise<void>;
}

export function useDrawText(): DrawControl {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isThrottled, setIsThrottled] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isThrottledRef = useRef(false);

  const setThrottled = useCallback((value: boolean) => {
    isThrottledRef.current = value;
    setIsThrottled(value);
  }, []);

  // The first tap of a double tap can navigate here, and the second would draw.
  useFocusEffect(
    useCallback(() => {
      setThrottled(true);
      const timer = setTimeout(
        () => setThrottled(false),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }, [setThrottled]),
  );

  const requestDraw = useCallback<DrawControl['requestDraw']>(
    async (request, onDrawn) => {
      if (isThrottledRef.current) {
        return;
      }
      setThrottled(true);
      try {
        const result = await dispatch(drawText(request));
        if (result.status === 'drawn') {
          onDrawn(result.textId);
        } else {
          navigation.navigate('Paywall', { reason: result.reason });
        }
      } finally {
        setTimeout(() => setThrottled(false), DOUBLE_TAP_INTERVAL_MS);
      }
    },
    [dispatch, navigation, setThrottled],
  );

  return { isThrottled, requestDraw };
}
