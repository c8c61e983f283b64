import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  getOverflowScale,
  SIGNATURE_AREA,
  TEXT_AREA,
} from '../../share/imageLayout';
import { BackgroundArtwork } from './BackgroundArtwork';
import { CANVAS_SIZE, createAreaStyle, toImagePixels } from './imageUnits';
import { QuoteBlock, type Composition } from './QuoteBlock';
import { Signature } from './Signature';

interface QuoteImageProps extends Composition {
  /** Called once the text has been measured and fitted. */
  onReady?: () => void;
}

export function QuoteImage({
  onReady,
  ...composition
}: QuoteImageProps): ReactElement {
  const { background } = composition;
  const [overflowScale, setOverflowScale] = useState<number>();

  useEffect(() => {
    if (overflowScale !== undefined) {
      onReady?.();
    }
  }, [onReady, overflowScale]);

  // The font size is an estimate; a block that turns out too tall is scaled down whole.
  function fitBlock({ nativeEvent }: LayoutChangeEvent): void {
    setOverflowScale(
      getOverflowScale(toImagePixels(nativeEvent.layout.height)),
    );
  }

  return (
    <View style={CANVAS_SIZE}>
      <BackgroundArtwork id={background.id} width={CANVAS_SIZE.width} />
      <View style={styles.signatureArea}>
        <Signature color={background.accentColor} />
      </View>
      <View style={styles.textArea}>
        <View
          testID="quote-block"
          onLayout={fitBlock}
          style={[styles.block, { transform: [{ scale: overflowScale ?? 1 }] }]}
        >
          <QuoteBlock {...composition} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  signatureArea: createAreaStyle(SIGNATURE_AREA),
  textArea: { ...createAreaStyle(TEXT_AREA), justifyContent: 'center' },
  // Absolute, so that the area's height does not constrain the measurement.
  block: { position: 'absolute', left: 0, right: 0 },
});
