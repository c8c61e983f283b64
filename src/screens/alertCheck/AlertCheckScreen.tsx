import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectHasSynchronizationFailed,
  selectNotifierStatus,
} from '../../alerts/alertsSlice';
import { TEST_ALERT_DELAY_SECONDS } from '../../alerts/plan';
import { scheduleTestAlert } from '../../alerts/thunks';
import { PermissionSheet } from '../../components/alerts/PermissionSheet';
import { SchedulingFailureNotice } from '../../components/alerts/SchedulingFailureNotice';
import { usePermissionGate } from '../../components/alerts/usePermissionGate';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/Toast';
import { selectCity } from '../../places/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { ScheduleGroup } from './ScheduleGroup';
import { StatusGroup } from './StatusGroup';

export function AlertCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const city = useAppSelector(selectCity);
  const status = useAppSelector(selectNotifierStatus);
  const hasFailed = useAppSelector(selectHasSynchronizationFailed);
  const { ensurePermission, sheetProps } = usePermissionGate();

  async function sendTestAlert(): Promise<void> {
    if (await ensurePermission()) {
      const isScheduled = await dispatch(scheduleTestAlert());
      showToast(
        isScheduled
          ? t('alerts.check.testScheduled', {
              seconds: TEST_ALERT_DELAY_SECONDS,
            })
          : t('alerts.schedulingFailed'),
      );
    }
  }

  return (
    <Screen
      title={t('settings.alerts.check')}
      footer={
        <Button
          icon="bell"
          label={t('alerts.check.sendTest')}
          onPress={sendTestAlert}
        />
      }
    >
      {hasFailed && <SchedulingFailureNotice />}
      {status && <StatusGroup status={status} />}
      {city && <ScheduleGroup timeZone={city.timeZone} />}
      <PermissionSheet {...sheetProps} />
    </Screen>
  );
}
