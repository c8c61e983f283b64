import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Background } from '../../share/backgrounds';
import {
  ARABIC_SIZE_RATIO,
  calculateFontSize,
  SEPARATOR_HEIGHT_RATIO,
  SOURCE_HEIGHT,
  type TextSize,
} from '../../share/imageLayout';
import type { ShareContent } from '../../share/shareContent';
import { ArabicText } from '../ui/ArabicText';
import { ImageText } from './ImageText';
import { toPoints } from './imageUnits';

export interface Composition {
  content: ShareContent;
  background: Background;
  textSize: TextSize;
  showsSource: boolean;
}

export function QuoteBlock({
  content,
  background: { textColor, accentColor },
  textSize,
  showsSource,
}: Composition): ReactElement {
  const fontSize = calculateFontSize(content, textSize, showsSource);
  const separatorHeight = toPoints(fontSize * SEPARATOR_HEIGHT_RATIO);
  return (
    <View>
      <ArabicText
        fixedSize
        font={content.arabicFont}
        size={toPoints(fontSize * ARABIC_SIZE_RATIO)}
        align="center"
        style={{ color: textColor }}
      >
        {content.arabic}
      </ArabicText>
      <View style={[styles.separator, { height: separatorHeight }]}>
        <View style={[styles.rule, { backgroundColor: accentColor }]} />
      </View>
      <ImageText serif size={fontSize} color={textColor}>
        {content.translation}
      </ImageText>
      {showsSource && (
        <View style={styles.source}>
          <ImageText size={30} weight="600" color={accentColor}>
            {content.citation}
          </ImageText>
          <ImageText size={23} color={accentColor}>
            {content.credit}
          </ImageText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { alignItems: 'center', justifyContent: 'center' },
  rule: { width: toPoints(84), height: toPoints(2) },
  source: { justifyContent: 'flex-end', minHeight: toPoints(SOURCE_HEIGHT) },
});
