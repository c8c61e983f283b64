import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { synchronizeAlerts } from '../../alerts/synchronize';
import { useAppDispatch } from '../../state/hooks';
import { Notice } from '../ui/Notice';

export function SchedulingFailureNotice(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Notice
      tone="error"
      message={t('alerts.schedulingFailed')}
      actions={[
        {
          label: t('common.retry'),
          onPress: () => dispatch(synchronizeAlerts()),
        },
      ]}
    />
  );
}
