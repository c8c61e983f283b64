import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CityChooser } from '../../components/places/CityChooser';
import { CityRow } from '../../components/places/CityRow';
import { CheckMark } from '../../components/ui/CheckMark';
import { Group } from '../../components/ui/Group';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import {
  selectCity,
  selectDeclinedMethods,
  selectRecentCities,
} from '../../places/selectors';
import { setCity } from '../../places/thunks';
import { getDefaultMethod } from '../../prayer/defaults';
import {
  selectAdjustedTimeCount,
  selectPrayerSettings,
} from '../../prayer/selectors';
import type { City } from '../../services/geoService';
import { selectLanguage } from '../../settings/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AdjustmentsSheet } from './AdjustmentsSheet';
import { MethodOfferSheet, type MethodOffer } from './MethodOfferSheet';

export function CityPickerScreen({
  navigation,
}: StackScreenProps<'CityPicker'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const currentCity = useAppSelector(selectCity);
  const recentCities = useAppSelector(selectRecentCities);
  const currentMethod = useAppSelector(selectPrayerSettings).method;
  const declinedMethods = useAppSelector(selectDeclinedMethods);
  const isAdjusted = useAppSelector(selectAdjustedTimeCount) > 0;
  const [isConfirmingAdjustments, setIsConfirmingAdjustments] = useState(false);
  const [methodOffer, setMethodOffer] = useState<MethodOffer>();

  function closePicker(): void {
    setMethodOffer(undefined);
    // A double tap on a city must not also close the screen below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function offerMethodOrClose(city: City): void {
    setIsConfirmingAdjustments(false);
    const offeredMethod = getDefaultMethod(language, city.country);
    if (
      offeredMethod === currentMethod ||
      declinedMethods.includes(offeredMethod)
    ) {
      closePicker();
    } else {
      setMethodOffer({ city, currentMethod, offeredMethod });
    }
  }

  async function saveCity(city: City): Promise<void> {
    if (!(await dispatch(setCity(city)))) {
      return;
    }
    if (isAdjusted && city.id !== currentCity?.id) {
      setIsConfirmingAdjustments(true);
    } else {
      offerMethodOrClose(city);
    }
  }

  return (
    <Screen title={t('places.picker.title')}>
      {/* The key discards a pending GPS fix when a recent city is saved. */}
      <CityChooser key={currentCity?.id} onSelect={saveCity}>
        {currentCity && (
          <Group title={t('places.picker.current')}>
            <CityRow
              city={currentCity}
              icon="pin"
              trailing={<CheckMark checked />}
            />
          </Group>
        )}
        {recentCities.length > 0 && (
          <Group title={t('places.picker.recent')}>
            {recentCities.map(city => (
              <CityRow
                key={city.id}
                city={city}
                icon="history"
                onPress={() => saveCity(city)}
              />
            ))}
          </Group>
        )}
      </CityChooser>
      {isConfirmingAdjustments && currentCity && (
        <AdjustmentsSheet onClose={() => offerMethodOrClose(currentCity)} />
      )}
      {methodOffer && (
        <MethodOfferSheet {...methodOffer} onClose={closePicker} />
      )}
    </Screen>
  );
}
