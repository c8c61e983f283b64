import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Text } from './Text';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  valueLabel: string;
  canDecrease?: boolean;
  canIncrease?: boolean;
  /** Receives a direction, not a value, so that fast taps add up while a write is pending. */
  onStep: (direction: -1 | 1) => void;
}

export function StepperRow({
  title,
  subtitle,
  valueLabel,
  canDecrease = true,
  canIncrease = true,
  onStep,
}: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="secondaryText" tabular>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          color="accent"
          label={t('common.decrease', { name: title })}
          disabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <LiveText
          variant="callout"
          weight="600"
          align="center"
          tabular
          style={styles.value}
        >
          {valueLabel}
        </LiveText>
        <IconButton
          icon="plus"
          color="accent"
          label={t('common.increase', { name: title })}
          disabled={!canIncrease}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { maxWidth: '100%' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentWash,
  },
  value: { flexShrink: 1, minWidth: 60 },
}));
