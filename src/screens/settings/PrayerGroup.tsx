import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { selectCityName } from '../../places/selectors';
import {
  selectAdjustedTimeCount,
  selectPrayerSettings,
} from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';

export function PrayerGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityName = useAppSelector(selectCityName);
  const { method, madhab } = useAppSelector(selectPrayerSettings);
  const adjustedTimeCount = useAppSelector(selectAdjustedTimeCount);

  function openPrayerSettings(): void {
    navigation.navigate('PrayerSettings');
  }

  return (
    <Group title={t('prayer.settings.title')}>
      <Row
        icon="pin"
        title={t('prayer.settings.location')}
        value={cityName}
        onPress={() => navigation.navigate('CityPicker')}
      />
      <Row
        icon="sunrise"
        title={t('prayer.settings.method')}
        value={t(`prayer.methods.${method}`)}
        onPress={openPrayerSettings}
      />
      <Row
        icon="book"
        title={t('prayer.madhab.title')}
        value={t(`prayer.madhabs.${madhab}`)}
        onPress={openPrayerSettings}
      />
      <Row
        icon="clock"
        title={t('prayer.adjustments.title')}
        value={
          adjustedTimeCount === 0
            ? t('prayer.adjustments.none')
            : t('prayer.adjustments.summary', { count: adjustedTimeCount })
        }
        onPress={openPrayerSettings}
      />
    </Group>
  );
}
