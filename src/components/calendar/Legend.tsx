import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';

interface LegendProps {
  /** Shown instead when there is no item. */
  emptyMessage: string;
  children: ReactElement[];
}

/** Explains the marks of a `MonthGrid`. */
export function Legend({ emptyMessage, children }: LegendProps): ReactElement {
  if (children.length === 0) {
    return (
      <Text variant="footnote" color="secondaryText" align="center">
        {emptyMessage}
      </Text>
    );
  }
  return <View style={styles.legend}>{children}</View>;
}

export function LegendItem({
  mark,
  label,
}: {
  mark: ReactNode;
  label: string;
}): ReactElement {
  return (
    <View style={styles.item}>
      {mark}
      <Text variant="footnote" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
