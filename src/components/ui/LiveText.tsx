import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { announceMessage } from './announceMessage';
import { Text, type TextProps } from './Text';

interface LiveTextProps extends TextProps {
  children: string;
}

/** Text that a screen reader speaks when it changes, and with `role="alert"` also when it appears. */
export function LiveText({
  children,
  ...textProps
}: LiveTextProps): ReactElement {
  const spokenText = useRef(textProps.role === 'alert' ? '' : children);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && children !== spokenText.current) {
      announceMessage(children);
    }
    spokenText.current = children;
  }, [children]);

  // Native Text ignores aria-live.
  return (
    <Text accessibilityLiveRegion="polite" {...textProps}>
      {children}
    </Text>
  );
}
