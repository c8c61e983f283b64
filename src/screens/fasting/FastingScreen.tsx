import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertNotice } from '../../components/alerts/AlertNotice';
import { SuhoorAlertRow } from '../../components/alerts/SuhoorAlertRow';
import { Deferred } from '../../components/ui/Deferred';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import {
  selectPrayerConfig,
  selectTodayPrayerDay,
} from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';
import { FastingMonth } from './FastingMonth';
import { MakeUpGroup } from './MakeUpGroup';
import { TodayFastCard } from './TodayFastCard';

export function FastingScreen({
  navigation,
}: StackScreenProps<'Fasting'>): ReactElement | null {
  const { t } = useTranslation();
  const config = useAppSelector(selectPrayerConfig);
  const day = useAppSelector(selectTodayPrayerDay);
  if (!config || !day) {
    return null;
  }
  return (
    <Screen title={t('prayer.links.fasting')}>
      <TodayFastCard day={day} config={config} />
      <Group>
        <Row
          icon="table"
          title={t('ramadan.timetable.title')}
          subtitle={t('ramadan.timetable.subtitle')}
          onPress={() => navigation.navigate('MonthTable', { ramadan: true })}
        />
        <SuhoorAlertRow />
      </Group>
      <AlertNotice />
      <Deferred>
        <FastingMonth />
        <MakeUpGroup />
      </Deferred>
    </Screen>
  );
}
