import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectHasSynchronizationFailed,
  selectNotifierStatus,
  selectWasRequestDenied,
} from '../../alerts/alertsSlice';
import { selectHasEnabledAlert } from '../../alerts/selectors';
import { openPermissionSettings } from '../../alerts/thunks';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';
import { Notice } from '../ui/Notice';
import { SchedulingFailureNotice } from './SchedulingFailureNotice';

/** Shows the most serious problem that affects the user's alerts, if there is one. */
export function AlertNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const status = useAppSelector(selectNotifierStatus);
  const hasEnabledAlert = useAppSelector(selectHasEnabledAlert);
  const hasFailed = useAppSelector(selectHasSynchronizationFailed);
  const wasRequestDenied = useAppSelector(selectWasRequestDenied);

  if (
    status?.permission === 'denied' &&
    (hasEnabledAlert || wasRequestDenied)
  ) {
    return (
      <Notice
        tone="warning"
        message={t('alerts.permission.message')}
        actions={[
          {
            label: t('alerts.permission.action'),
            onPress: () => dispatch(openPermissionSettings()),
          },
        ]}
      />
    );
  }
  if (hasEnabledAlert && hasFailed) {
    return <SchedulingFailureNotice />;
  }
  if (hasEnabledAlert && status?.allowsExactAlarms === false) {
    return (
      <Notice
        tone="warning"
        message={t('alerts.exactAlarms.message')}
        actions={[
          {
            label: t('alerts.exactAlarms.action'),
            onPress: () => notifier.openExactAlarmSettings(),
          },
        ]}
      />
    );
  }
  return null;
}
