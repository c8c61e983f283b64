import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/tokens';

/** The sheet opens under the finger, so a double tap could otherwise confirm. */
const CONFIRM_DELAY_MS = 700;

interface DeleteConfirmationProps {
  onExport: () => void;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteConfirmation({
  onExport,
  onConfirm,
  onCancel,
}: DeleteConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Text color="secondaryText" style={styles.message}>
        {t('backup.delete.message')}
      </Text>
      <Button
        variant="tonal"
        icon="share"
        label={t('backup.delete.exportFirst')}
        onPress={onExport}
      />
      <Button
        variant="destructive"
        label={t('backup.delete.confirm')}
        disabled={!canConfirm}
        onPress={onConfirm}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
