import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { selectCity, selectCityName } from '../../places/selectors';
import { roundBearing } from '../../qibla/angles';
import { getKaabaDistanceKm, getQiblaBearing } from '../../qibla/bearing';
import { getDeclination } from '../../qibla/declination';
import type { City } from '../../services/geoService';
import { selectFormatLocale } from '../../settings/selectors';
import { selectCurrentMinute } from '../../state/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { LiveCompass } from './LiveCompass';

export function QiblaScreen({
  navigation,
}: StackScreenProps<'Qibla'>): ReactElement {
  const { t } = useTranslation();
  const city = useAppSelector(selectCity);
  return (
    <Screen title={t('qibla.title')}>
      {city && (
        <CityQibla
          city={city}
          onChangeCity={() => navigation.navigate('CityPicker')}
        />
      )}
    </Screen>
  );
}

interface CityQiblaProps {
  city: City;
  onChangeCity: () => void;
}

function CityQibla({ city, onChangeCity }: CityQiblaProps): ReactElement {
  const { t } = useTranslation();
  const cityName = useAppSelector(selectCityName);
  const locale = useAppSelector(selectFormatLocale);
  const now = useAppSelector(selectCurrentMinute);
  const bearing = getQiblaBearing(city);
  if (bearing === null) {
    return (
      <EmptyState
        icon="pin"
        title={t('qibla.nearKaaba.title')}
        message={t('qibla.nearKaaba.message')}
        action={{ label: t('qibla.nearKaaba.action'), onPress: onChangeCity }}
      />
    );
  }
  const declination = getDeclination(city, now);
  const distance = Math.round(getKaabaDistanceKm(city)).toLocaleString(
    locale.tag,
  );
  return (
    <>
      <LiveCompass bearing={bearing} declination={declination} />
      <Group>
        <Row title={t('qibla.city')} value={cityName} onPress={onChangeCity} />
        <Row
          title={t('qibla.distance')}
          value={t('qibla.kilometers', { distance })}
        />
        <Row
          title={t('qibla.magneticBearing')}
          value={`${roundBearing(bearing - declination)}°`}
        />
      </Group>
    </>
  );
}
