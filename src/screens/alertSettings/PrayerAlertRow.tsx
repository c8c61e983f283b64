import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectEffectiveAlertSettings } from '../../alerts/selectors';
import { updatePrayerAlert } from '../../alerts/thunks';
import { PermissionSheet } from '../../components/alerts/PermissionSheet';
import { usePermissionGate } from '../../components/alerts/usePermissionGate';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { getPrayerLabel } from '../../prayer/labels';
import { selectPrayerSettings } from '../../prayer/selectors';
import type { PrayerName } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

const MODES = ['off', 'sound', 'silent'] as const;

type Mode = (typeof MODES)[number];

export function PrayerAlertRow({
  prayer,
}: {
  prayer: PrayerName;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { method } = useAppSelector(selectPrayerSettings);
  const { enabled, silent } = useAppSelector(
    state => selectEffectiveAlertSettings(state).prayers[prayer],
  );
  const { ensurePermission, sheetProps } = usePermissionGate();
  const enabledMode = silent ? 'silent' : 'sound';

  async function handleChange(mode: Mode): Promise<void> {
    if (mode === 'off') {
      dispatch(updatePrayerAlert(prayer, { enabled: false }));
    } else if (await ensurePermission()) {
      dispatch(
        updatePrayerAlert(prayer, { enabled: true, silent: mode === 'silent' }),
      );
    }
  }

  return (
    <>
      <ChoiceRow<Mode>
        title={getPrayerLabel(t, prayer, method)}
        choices={MODES.map(mode => ({
          value: mode,
          label: t(`alerts.modes.${mode}`),
        }))}
        value={enabled ? enabledMode : 'off'}
        onChange={handleChange}
      />
      <PermissionSheet {...sheetProps} />
    </>
  );
}
