import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { SPACING } from '../../theme/tokens';

interface ProgressStatusProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressStatus({
  label,
  fraction,
}: ProgressStatusProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.status}
    >
      <ProgressBar fraction={fraction} />
      <Text variant="footnote" color="secondaryText" align="center" tabular>
        {t('common.progress', { label, percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm },
});
