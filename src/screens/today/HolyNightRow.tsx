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
import { isNightPrayer } from '../../prayer/prayerPeriod';
import { selectCityDate } from '../../prayer/selectors';
import type { PrayerTime } from '../../prayer/types';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';

/** Renders from the Fajr of a holy night's eve to the Fajr that ends the night. */
export function HolyNightRow({
  currentTime,
}: {
  currentTime: PrayerTime;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const config = useAppSelector(selectHijriConfig);
  const events = useAppSelector(selectCalendarEvents);
  const today = useAppSelector(selectCityDate);
  const holyNight = getEventsOnDate(currentTime.date, config, events).find(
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
        subtitle={
          isNightPrayer(currentTime.name)
            ? t('calendar.tonight')
            : t('calendar.eve')
        }
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Calendar',
            params: { date: today },
          })
        }
      />
    </Group>
  );
}
