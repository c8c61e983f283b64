import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { CANVAS_SIZE } from '../../components/share/imageUnits';
import type { Composition } from '../../components/share/QuoteBlock';
import { QuoteImage } from '../../components/share/QuoteImage';
import { RADIUS, SHADOWS } from '../../theme/tokens';

const MIN_HEIGHT = 220;

/** The image at its export size, scaled into the free space, so lines break as in the PNG. */
export function Preview(composition: Composition): ReactElement {
  const { t } = useTranslation();
  const [scale, setScale] = useState(0);
  const { translation, citation, credit } = composition.content;
  const spokenText = composition.showsSource
    ? `${translation} ${citation}, ${credit}`
    : translation;

  function fitImage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(
      Math.min(
        layout.width / CANVAS_SIZE.width,
        layout.height / CANVAS_SIZE.height,
      ),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('share.preview', { text: spokenText })}
      onLayout={fitImage}
      style={styles.container}
    >
      {scale > 0 && (
        <View
          aria-hidden
          style={[
            styles.frame,
            {
              width: CANVAS_SIZE.width * scale,
              height: CANVAS_SIZE.height * scale,
            },
          ]}
        >
          <View style={[CANVAS_SIZE, { transform: [{ scale }] }]}>
            <QuoteImage {...composition} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_HEIGHT,
  },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.card,
  },
});
