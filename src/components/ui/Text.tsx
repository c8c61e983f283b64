import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, type ReactElement } from 'react';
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

/** Memoized, so that equal texts share one style object and the renderer need not compare it. */
const getTextStyle = weakMapMemoize(
  (
    variant: TextVariant,
    scale: number,
    color: string,
    weight: TextProps['weight'],
    align: TextProps['align'],
  ): TextStyle => {
    const metrics = TYPOGRAPHY[variant];
    return StyleSheet.create({
      text: {
        color,
        fontSize: metrics.fontSize * scale,
        lineHeight: metrics.lineHeight * scale,
        fontWeight: weight ?? metrics.fontWeight,
        textAlign: align,
      },
    }).text;
  },
);

/** Converts the props of `Text` to those of React Native's. */
export function useNativeTextProps({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  maxScale = TYPOGRAPHY[variant].maxScale,
  style,
  ...nativeProps
}: TextProps): NativeTextProps {
  const colors = useColors();
  const scale = Math.min(useFontScale(), maxScale);
  return {
    // The system's scale is applied here, so text and layout use one number.
    allowFontScaling: false,
    style: [
      getTextStyle(variant, scale, colors[color], weight, align),
      tabular && styles.tabular,
      style,
    ],
    ...nativeProps,
  };
}

export const Text = memo(function TextContent(props: TextProps): ReactElement {
  return <NativeText {...useNativeTextProps(props)} />;
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
