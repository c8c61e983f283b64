import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { LINE_HEIGHT_RATIO } from '../../share/imageLayout';
import { ARABIC_FONTS } from '../../theme/tokens';
import { Text, type TextProps } from '../ui/Text';
import { toPoints } from './imageUnits';

/** Amiri's accented capitals rise above the line box, and phones clip text to its view. */
const ACCENT_PADDING_RATIO = 0.3;

interface ImageTextProps extends Omit<TextProps, 'color' | 'variant'> {
  /** The font size in image pixels. */
  size: number;
  color: string;
  /** Uses Amiri's Latin letters, which are bundled and so equally wide on every phone. */
  serif?: boolean;
}

/** Text of an exported image: independent of the theme and the system's text size. */
export function ImageText({
  size,
  color,
  serif = false,
  style,
  ...textProps
}: ImageTextProps): ReactElement {
  const accentPadding = toPoints(size * ACCENT_PADDING_RATIO);
  const fixedStyle: TextStyle = {
    color,
    fontSize: toPoints(size),
    lineHeight: toPoints(size * LINE_HEIGHT_RATIO),
  };
  const serifStyle: TextStyle = {
    fontFamily: ARABIC_FONTS.general,
    marginTop: -accentPadding,
    paddingTop: accentPadding,
  };
  return (
    <Text
      align="center"
      style={[fixedStyle, serif && serifStyle, style]}
      {...textProps}
    />
  );
}
