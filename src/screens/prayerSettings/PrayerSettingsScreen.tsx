import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MadhabChoices } from '../../components/prayer/MadhabChoices';
import { MethodChoices } from '../../components/prayer/MethodChoices';
import { Screen } from '../../components/ui/Screen';
import { selectPrayerConfig } from '../../prayer/selectors';
import { setMadhab, setMethod } from '../../prayer/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AdjustmentSteppers } from './AdjustmentSteppers';

export function PrayerSettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const config = useAppSelector(selectPrayerConfig);
  if (!config) {
    return null;
  }
  return (
    <Screen title={t('prayer.settings.title')}>
      <MethodChoices
        city={config.city}
        value={config.method}
        onChange={method => dispatch(setMethod(method))}
      />
      <MadhabChoices
        city={config.city}
        method={config.method}
        value={config.madhab}
        onChange={madhab => dispatch(setMadhab(madhab))}
      />
      <AdjustmentSteppers config={config} />
    </Screen>
  );
}
