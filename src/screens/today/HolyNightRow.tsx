import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEventsOnDate } from '../../calendar/events';
import {
  selectCalendarEvents,
  selectHijriConfig,
} from '../../calendar/selectors';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import type { IsoDate } from '../../time/isoDate';

/** Renders only on a date whose sunset begins a holy night. */
export function HolyNightRow({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const config = useAppSelector(selectHijriConfig);
  const events = useAppSelector(selectCalendarEvents);
  const holyNight = getEventsOnDate(date, config, events).find(
    event => event.isEve,
  );
  if (!holyNight) {
    return null;
  }
  return (
    <Group>
      <Row
        icon="star"
        title={holyNight.names[language]}
        subtitle={t('calendar.eve')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
      />
    </Group>
  );
}
