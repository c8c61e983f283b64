import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import type { IsoDate } from '../../time/isoDate';

/** The month table opens at the month of `date`. */
export function TimesLinks({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Group>
      <Row
        icon="table"
        title={t('prayer.month.title')}
        onPress={() => navigation.navigate('MonthTable', { date })}
      />
      <Row
        icon="check"
        title={t('prayer.links.prayerLog')}
        onPress={() => navigation.navigate('PrayerLog')}
      />
      <Row
        icon="moon"
        title={t('prayer.links.fasting')}
        onPress={() => navigation.navigate('Fasting')}
      />
      <Row
        icon="compass"
        title={t('prayer.links.qibla')}
        onPress={() => navigation.navigate('Qibla')}
      />
      <Row
        icon="beads"
        title={t('prayer.links.dhikr')}
        onPress={() => navigation.navigate('Dhikr')}
      />
    </Group>
  );
}
