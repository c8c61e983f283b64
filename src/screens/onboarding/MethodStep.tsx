import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CityRow } from '../../components/places/CityRow';
import { MadhabChoices } from '../../components/prayer/MadhabChoices';
import { MethodChoices } from '../../components/prayer/MethodChoices';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { getDefaultMethod } from '../../prayer/defaults';
import { prayerSettingsDocument } from '../../prayer/tables';
import type { City } from '../../services/geoService';
import { selectLanguage } from '../../settings/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { finishOnboarding } from './finishOnboarding';
import { StepLayout } from './StepLayout';

interface MethodStepProps {
  city: City;
  onBack: () => void;
}

export function MethodStep({ city, onBack }: MethodStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const [method, setMethod] = useState(
    getDefaultMethod(language, city.country),
  );
  const [madhab, setMadhab] = useState(
    prayerSettingsDocument.defaultValue.madhab,
  );
  const [isSaving, setIsSaving] = useState(false);

  async function saveChoices(): Promise<void> {
    setIsSaving(true);
    await dispatch(finishOnboarding(city, method, madhab));
    setIsSaving(false);
  }

  return (
    <StepLayout
      step="method"
      onBack={onBack}
      footer={
        <Button
          label={t('onboarding.finish')}
          busy={isSaving}
          onPress={saveChoices}
        />
      }
    >
      <Group>
        <CityRow city={city} icon="pin" />
      </Group>
      {city.isTimeZoneFallback && (
        <Notice tone="warning" message={t('places.timeZone.fallback')} />
      )}
      <MethodChoices city={city} value={method} onChange={setMethod} />
      <MadhabChoices
        city={city}
        method={method}
        value={madhab}
        onChange={setMadhab}
      />
    </StepLayout>
  );
}
