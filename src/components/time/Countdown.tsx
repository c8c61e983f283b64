import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { selectIsForeground } from '../../state/deviceSlice';
import { useAppSelector, useServices } from '../../state/hooks';
import { formatCountdown } from '../../time/format';
import { startSecondTicker } from '../../time/startSecondTicker';
import { MINUTE_MS, type Instant } from '../../time/units';
import { useNativeTextProps, type TextProps } from '../ui/Text';

interface CountdownProps extends Omit<TextProps, 'children'> {
  target: Instant;
}

/** The only component that renders each second, and only while it is visible. */
export function Countdown({
  target,
  ...textProps
}: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground;
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(
    () =>
      isVisible
        ? startSecondTicker(() => clock.now(), requestRender)
        : undefined,
    [clock, isVisible],
  );

  const remainingMs = Math.max(0, target - clock.now());
  const remainingMinutes = Math.ceil(remainingMs / MINUTE_MS);
  const nativeProps = useNativeTextProps({
    role: 'timer',
    // The spoken name omits seconds, so that a screen reader does not repeat it.
    'aria-label': t('common.duration', {
      hours: Math.floor(remainingMinutes / 60),
      minutes: remainingMinutes % 60,
    }),
    tabular: true,
    ...textProps,
  });
  return (
    <NativeText {...nativeProps}>{formatCountdown(remainingMs)}</NativeText>
  );
}
