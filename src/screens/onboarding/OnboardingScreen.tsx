import { useEffect, useState, type ReactElement } from 'react';
import { preloadCityList } from '../../places/thunks';
import type { City } from '../../services/geoService';
import { useAppDispatch } from '../../state/hooks';
import { CityStep } from './CityStep';
import { LanguageStep } from './LanguageStep';
import { MethodStep } from './MethodStep';
import type { StepName } from './StepLayout';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<StepName>('language');
  const [city, setCity] = useState<City>();

  useEffect(() => dispatch(preloadCityList()), [dispatch]);

  if (step === 'language') {
    return <LanguageStep onContinue={() => setStep('city')} />;
  }
  if (step === 'method' && city) {
    return <MethodStep city={city} onBack={() => setStep('city')} />;
  }
  return (
    <CityStep
      selectedCity={city}
      onSelect={selectedCity => {
        setCity(selectedCity);
        setStep('method');
      }}
      onBack={() => setStep('language')}
    />
  );
}
