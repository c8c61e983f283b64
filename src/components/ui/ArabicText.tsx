import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { selectSettings } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { attachPauseMarks } from '../../text/attachPauseMarks';
import { ARABIC_FONTS } from '../../theme/tokens';
import { useFontScale } from './fontScale';
import { Text, type TextProps } from './Text';

const SETTING_SCALES = { small: 0.85, medium: 1, large: 1.2, extraLarge: 1.4 };
const MAX_COMBINED_SCALE = 1.7;

/** Stacked Uthmani marks need more room than ordinary vowel marks. */
const LINE_HEIGHT_RATIOS = { quran: 2.25, general: 2 };

/** `accessibilityLanguage` is read by VoiceOver, `lang` by browsers. */
const LANGUAGE_PROPS = { accessibilityLanguage: 'ar', lang: 'ar' };

interface ArabicTextProps extends Omit<TextProps, 'children' | 'variant'> {
  children: string;
  font: keyof typeof ARABIC_FONTS;
  size?: number;
  /** Ignores the Arabic size setting and the system's text size, for images. */
  fixedSize?: boolean;
}

export function ArabicText({
  children,
  font,
  size = 26,
  fixedSize = false,
  align = 'right',
  style,
  ...textProps
}: ArabicTextProps): ReactElement {
  const sizeSetting = useAppSelector(
    state => selectSettings(state).arabicTextSize,
  );
  const userScale = Math.min(
    SETTING_SCALES[sizeSetting] * useFontScale(),
    MAX_COMBINED_SCALE,
  );
  const fontSize = fixedSize ? size : size * userScale;
  const arabicStyle: TextStyle = {
    fontFamily: ARABIC_FONTS[font],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIOS[font]),
    writingDirection: 'rtl',
  };
  return (
    <Text
      align={align}
      style={[arabicStyle, style]}
      {...LANGUAGE_PROPS}
      {...textProps}
    >
      {attachPauseMarks(children)}
    </Text>
  );
}
