import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import {
  selectCityName,
  selectHasDeviceChangedTimeZone,
  selectIsTimeZoneConfirmationStale,
  selectIsTimeZoneFallback,
} from '../../places/selectors';
import { confirmDeviceTimeZone } from '../../places/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

export function TimeZoneNotices(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const cityName = useAppSelector(selectCityName);
  const hasChangedTimeZone = useAppSelector(selectHasDeviceChangedTimeZone);
  const isConfirmationStale = useAppSelector(selectIsTimeZoneConfirmationStale);
  const isTimeZoneFallback = useAppSelector(selectIsTimeZoneFallback);

  // Lets the next trip to the same zone show the offer again.
  useEffect(() => {
    if (isConfirmationStale) {
      dispatch(confirmDeviceTimeZone());
    }
  }, [dispatch, isConfirmationStale]);

  const changeCityAction = {
    label: t('places.timeZone.changeCity'),
    onPress: () => navigation.navigate('CityPicker'),
  };

  if (hasChangedTimeZone) {
    return (
      <Notice
        message={t('places.timeZone.changed', { city: cityName })}
        actions={[
          changeCityAction,
          {
            label: t('places.timeZone.keepCity'),
            onPress: () => dispatch(confirmDeviceTimeZone()),
          },
        ]}
      />
    );
  }
  return isTimeZoneFallback ? (
    <Notice
      tone="warning"
      message={t('places.timeZone.fallback')}
      actions={[changeCityAction]}
    />
  ) : null;
}
