import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  destructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="secondaryText" style={styles.message}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'filled'}
        onPress={onConfirm}
      />
      <Button
        label={t('common.cancel')}
        variant="plain"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
