import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectEffectiveAlertSettings } from '../../alerts/selectors';
import { updateAlertSettings } from '../../alerts/thunks';
import { PermissionSheet } from '../../components/alerts/PermissionSheet';
import { SuhoorAlertRow } from '../../components/alerts/SuhoorAlertRow';
import { usePermissionGate } from '../../components/alerts/usePermissionGate';
import { Group } from '../../components/ui/Group';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { DailyMessageTimeRow } from './DailyMessageTimeRow';

export function RemindersGroup(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectEffectiveAlertSettings);
  const { ensurePermission, sheetProps } = usePermissionGate();

  async function setEnabled(
    field: 'dailyMessageEnabled' | 'holyNightsEnabled',
    enabled: boolean,
  ): Promise<void> {
    if (!enabled || (await ensurePermission())) {
      dispatch(updateAlertSettings({ [field]: enabled }));
    }
  }

  return (
    <>
      <Group title={t('alerts.reminders')}>
        <SwitchRow
          icon="book"
          title={t('alerts.dailyMessage.title')}
          subtitle={t('alerts.dailyMessage.subtitle')}
          checked={settings.dailyMessageEnabled}
          onChange={enabled => setEnabled('dailyMessageEnabled', enabled)}
        />
        <DailyMessageTimeRow />
        <SwitchRow
          icon="moon"
          title={t('alerts.holyNights.title')}
          subtitle={t('alerts.holyNights.subtitle')}
          checked={settings.holyNightsEnabled}
          onChange={enabled => setEnabled('holyNightsEnabled', enabled)}
        />
        <SuhoorAlertRow />
      </Group>
      <PermissionSheet {...sheetProps} />
    </>
  );
}
