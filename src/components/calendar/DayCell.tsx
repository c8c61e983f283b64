import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DAYS_PER_WEEK } from '../../calendar/weeks';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { IsoDate } from '../../time/isoDate';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const COLUMN_WIDTH = `${100 / DAYS_PER_WEEK}%` as const;

/** The `maxScale` at which text still fits a 44-point column. */
export const GRID_MAX_FONT_SCALE = 1.4;

interface DayCellProps {
  date: IsoDate;
  label: string;
  isToday: boolean;
  /** `undefined` in a grid without a selection. */
  isSelected: boolean | undefined;
  disabled: boolean | undefined;
  onPress: () => void;
  children: ReactNode;
}

export function DayCell({
  date,
  label,
  isToday,
  isSelected,
  children,
  ...touchableProps
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const dayOfMonth = Number(date.slice(-2));
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.cell, isSelected && styles.selectedCell]}
      {...touchableProps}
    >
      <View style={[styles.number, isToday && styles.todayNumber]}>
        <Text
          color={isToday ? 'onAccent' : 'text'}
          weight={isToday || isSelected ? '700' : '500'}
          maxScale={GRID_MAX_FONT_SCALE}
          tabular
        >
          {dayOfMonth}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    width: COLUMN_WIDTH,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedCell: {
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  todayNumber: { backgroundColor: colors.accent },
}));
