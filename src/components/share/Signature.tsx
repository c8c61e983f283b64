import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../brand/BrandMark';
import { ImageText } from './ImageText';
import { toPoints } from './imageUnits';

export function Signature({ color }: { color: string }): ReactElement {
  return (
    <View style={styles.signature}>
      <BrandMark size={toPoints(38)} />
      <ImageText size={28} weight="500" color={color}>
        Ferah
      </ImageText>
    </View>
  );
}

const styles = StyleSheet.create({
  signature: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: toPoints(12),
  },
});
