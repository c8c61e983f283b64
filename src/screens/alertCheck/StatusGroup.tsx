import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPermissionSettings } from '../../alerts/thunks';
import { Group } from '../../components/ui/Group';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import type { NotifierStatus } from '../../services/notifier';
import { useAppDispatch, useServices } from '../../state/hooks';

interface StatusRowProps {
  check: 'permission' | 'exactAlarms' | 'channels' | 'battery';
  hasPassed: boolean;
  onOpenSettings: () => void;
}

function StatusRow({
  check,
  hasPassed,
  onOpenSettings,
}: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`alerts.status.${check}.title`);
  return hasPassed ? (
    <Row
      title={title}
      subtitle={t(`alerts.status.${check}.passed`)}
      trailing={<Icon name="check" color="accent" />}
    />
  ) : (
    <Row
      title={title}
      subtitle={t(`alerts.status.${check}.failed`)}
      trailing={<Icon name="warning" color="warning" />}
      onPress={onOpenSettings}
    />
  );
}

export function StatusGroup({
  status,
}: {
  status: NotifierStatus;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device, notifier } = useServices();
  const isAndroid = status.platform === 'android';
  return (
    <Group title={t('alerts.status.title')} footer={t('alerts.status.footer')}>
      <StatusRow
        check="permission"
        hasPassed={status.permission === 'granted'}
        onOpenSettings={() => dispatch(openPermissionSettings())}
      />
      {isAndroid && (
        <StatusRow
          check="channels"
          hasPassed={!status.hasBlockedChannel}
          onOpenSettings={() => device.openAppSettings()}
        />
      )}
      {isAndroid && (
        <StatusRow
          check="exactAlarms"
          hasPassed={status.allowsExactAlarms}
          onOpenSettings={() => notifier.openExactAlarmSettings()}
        />
      )}
      {isAndroid && (
        <StatusRow
          check="battery"
          hasPassed={!status.isBatteryOptimized}
          onOpenSettings={() => notifier.openBatterySettings()}
        />
      )}
    </Group>
  );
}
