import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectCalendarSettings } from '../../calendar/selectors';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

export function SourceNote(): ReactElement {
  const { t } = useTranslation();
  const { source, adjustmentDays } = useAppSelector(selectCalendarSettings);
  const sentences = [
    t(`calendar.sources.${source}.note`),
    t('calendar.localDatesNote'),
  ];
  if (adjustmentDays !== 0) {
    const adjustment = t(`calendar.adjustments.${adjustmentDays}`);
    sentences.push(t('calendar.adjustmentNote', { adjustment }));
  }
  return (
    <Text variant="footnote" color="secondaryText" style={styles.note}>
      {sentences.join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg },
});
