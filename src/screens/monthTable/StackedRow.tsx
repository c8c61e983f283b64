import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { createThemedStyles } from '../../theme/theme';
import { GUTTER, SPACING } from '../../theme/tokens';
import type { TimetableRow } from './timetableRow';

/** A day with one time per line, for large text and narrow screens. */
export function StackedRow({ row }: { row: TimetableRow }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, row.isToday && styles.todayRow]}>
      <Text variant="headline" color={row.isToday ? 'accent' : 'text'}>
        {row.longDate}
      </Text>
      <Text variant="footnote" color="secondaryText">
        {row.longHijriDate}
      </Text>
      {row.times.map(({ name, label, description }) => (
        <View key={name} style={styles.line}>
          <Text variant="footnote">{label}</Text>
          <Text variant="footnote" weight="600" tabular style={styles.time}>
            {description}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  todayRow: { backgroundColor: colors.accentWash },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  time: { maxWidth: '100%' },
}));
