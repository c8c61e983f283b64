import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/hooks';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export interface PermissionSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function PermissionSheet({
  visible,
  onClose,
}: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();

  function openSettings(): void {
    onClose();
    device.openAppSettings();
  }

  return (
    <Sheet
      title={t('alerts.permission.title')}
      visible={visible}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('alerts.permission.message')}</Text>
      <Button label={t('alerts.permission.action')} onPress={openSettings} />
    </Sheet>
  );
}
