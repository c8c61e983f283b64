import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { selectCityName } from '../../places/selectors';
import { listAdjustmentNotes } from '../../prayer/labels';
import { selectPrayerSettings } from '../../prayer/selectors';
import { resetAdjustments } from '../../prayer/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

/** Asks whether the previous city's adjustments apply to the new one. Closing it keeps them. */
export function AdjustmentsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cityName = useAppSelector(selectCityName);
  const settings = useAppSelector(selectPrayerSettings);

  function handleReset(): void {
    dispatch(resetAdjustments());
    onClose();
  }

  return (
    <Sheet visible title={t('places.adjustments.title')} onClose={onClose}>
      <Text color="secondaryText" style={styles.message}>
        {t('places.adjustments.message', { city: cityName })}
      </Text>
      <Group>
        {listAdjustmentNotes(t, settings).map(note => (
          <Row key={note} title={note} />
        ))}
      </Group>
      <Button label={t('places.adjustments.reset')} onPress={handleReset} />
      <Button
        variant="plain"
        label={t('places.adjustments.keep')}
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.sm },
});
