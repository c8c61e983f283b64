import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { TYPOGRAPHY, type TextVariant } from '../../theme/tokens';
import { useFontScale } from './fontScale';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: '400' | '500' | '600' | '700';
  align?: TextStyle['textAlign'];
  /** Equal-width digits, for clocks and counters. */
  tabular?: boolean;
  /** A lower limit than the variant's, for text in a fixed grid. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  maxScale,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const colors = useColors();
  const metrics = TYPOGRAPHY[variant];
  const scale = Math.min(useFontScale(), maxScale ?? metrics.maxScale);
  const textStyle: TextStyle = {
    color: colors[color],
    fontSize: metrics.fontSize * scale,
    lineHeight: metrics.lineHeight * scale,
    fontWeight: weight ?? metrics.fontWeight,
    textAlign: align,
  };
  return (
    <NativeText
      // The system's scale is applied above, so text and layout use one number.
      allowFontScaling={false}
      style={[textStyle, tabular && styles.tabular, style]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
