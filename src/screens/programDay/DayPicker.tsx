import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { TAB_ROLE, Touchable } from '../../components/ui/Touchable';
import type { DayStatus } from '../../programs/progress';
import type { ProgramDay } from '../../programs/selectors';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

const DIGIT_COLORS: Record<DayStatus, ColorName> = {
  completed: 'onAccent',
  available: 'accent',
  tomorrow: 'secondaryText',
  upcoming: 'secondaryText',
};

interface DayPickerProps {
  days: ProgramDay[];
  selectedDayIndex: number | undefined;
  onSelect: (dayIndex: number) => void;
}

export function DayPicker({
  days,
  selectedDayIndex,
  onSelect,
}: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.picker}>
      {days.map(({ dayIndex, status }) => {
        const isSelected = dayIndex === selectedDayIndex;
        return (
          <Touchable
            key={dayIndex}
            role={TAB_ROLE}
            aria-label={t(`programs.spokenDay.${status}`, { dayIndex })}
            aria-selected={isSelected}
            onPress={() => onSelect(dayIndex)}
            style={styles.tab}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View
                style={[
                  styles.circle,
                  status === 'completed' && styles.completedCircle,
                  status === 'available' && styles.availableCircle,
                ]}
              >
                <Text
                  variant="callout"
                  weight="600"
                  color={DIGIT_COLORS[status]}
                  maxScale={1.3}
                  tabular
                >
                  {dayIndex}
                </Text>
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Seven 44-point targets need part of the gutter on a 320-point screen.
  picker: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.page,
  },
  selectedRing: { borderColor: colors.accent },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  completedCircle: { borderWidth: 0, backgroundColor: colors.accent },
  availableCircle: { borderWidth: 0, backgroundColor: colors.accentWash },
}));
