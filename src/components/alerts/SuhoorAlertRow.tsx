import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectEffectiveAlertSettings } from '../../alerts/selectors';
import { SUHOOR_LEAD_MINUTES, type AlertSettings } from '../../alerts/tables';
import { updateAlertSettings } from '../../alerts/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { ChoiceRow, type Choice } from '../ui/ChoiceRow';
import { PermissionSheet } from './PermissionSheet';
import { usePermissionGate } from './usePermissionGate';

type SuhoorLead = AlertSettings['suhoorLeadMin'];

export function SuhoorAlertRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectEffectiveAlertSettings);
  const { ensurePermission, sheetProps } = usePermissionGate();
  const choices: Choice<SuhoorLead>[] = [
    { value: null, label: t('alerts.modes.off') },
    ...SUHOOR_LEAD_MINUTES.map(minutes => ({
      value: minutes,
      label: t('alerts.lead.before', { minutes }),
    })),
  ];

  async function handleChange(suhoorLeadMin: SuhoorLead): Promise<void> {
    if (suhoorLeadMin === null || (await ensurePermission())) {
      dispatch(updateAlertSettings({ suhoorLeadMin }));
    }
  }

  return (
    <>
      <ChoiceRow
        icon="bell"
        title={t('alerts.suhoor.title')}
        subtitle={t('alerts.suhoor.subtitle')}
        footer={t('alerts.suhoor.footer')}
        choices={choices}
        value={settings.suhoorLeadMin}
        onChange={handleChange}
      />
      <PermissionSheet {...sheetProps} />
    </>
  );
}
