import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** A literal color, for a bar on artwork. */
  tint?: string;
}

/** Decorative: the text beside it must carry the same information. */
export function ProgressBar({
  fraction,
  tint,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const backgroundColor = tint ?? colors.accent;
  return (
    <View aria-hidden style={styles.bar}>
      <View
        style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]}
      />
      <View
        style={[styles.bar, { backgroundColor, width: `${fraction * 100}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: RADIUS.pill, overflow: 'hidden' },
  track: { opacity: 0.2 },
});
