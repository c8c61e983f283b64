import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectEffectiveAlertSettings } from '../../alerts/selectors';
import { updatePrayerAlert } from '../../alerts/thunks';
import { PermissionSheet } from '../../components/alerts/PermissionSheet';
import { usePermissionGate } from '../../components/alerts/usePermissionGate';
import { IconButton } from '../../components/ui/IconButton';
import { getPrayerLabel } from '../../prayer/labels';
import { selectPrayerSettings } from '../../prayer/selectors';
import type { PrayerName } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

export function BellToggle({ prayer }: { prayer: PrayerName }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { method } = useAppSelector(selectPrayerSettings);
  const { enabled, silent } = useAppSelector(
    state => selectEffectiveAlertSettings(state).prayers[prayer],
  );
  const { ensurePermission, sheetProps } = usePermissionGate();
  const name = getPrayerLabel(t, prayer, method);

  async function toggleAlert(): Promise<void> {
    if (enabled || (await ensurePermission())) {
      dispatch(updatePrayerAlert(prayer, { enabled: !enabled }));
    }
  }

  return (
    <>
      <IconButton
        role="switch"
        aria-checked={enabled}
        label={t(silent ? 'alerts.silentBell' : 'alerts.bell', { name })}
        icon={enabled ? 'bell' : 'bellOff'}
        color={enabled ? 'accent' : 'secondaryText'}
        filled={enabled && !silent}
        onPress={toggleAlert}
      />
      <PermissionSheet {...sheetProps} />
    </>
  );
}
