import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectNextAlert, selectPlanEnd } from '../../alerts/selectors';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { selectCityName } from '../../places/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { formatClockTime, formatDate } from '../../time/format';
import { getZonedDate } from '../../time/timeZone';
import type { Instant } from '../../time/units';

export function ScheduleGroup({
  timeZone,
}: {
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityName = useAppSelector(selectCityName);
  const locale = useAppSelector(selectFormatLocale);
  const nextAlert = useAppSelector(selectNextAlert);
  const planEnd = useAppSelector(selectPlanEnd);

  function formatCityDate(at: Instant): string {
    return formatDate(getZonedDate(at, timeZone), 'dayMonthShort', locale);
  }

  return (
    <Group
      title={t('alerts.check.schedule')}
      footer={t('alerts.check.scheduleFooter', { city: cityName })}
    >
      {nextAlert ? (
        <Row
          title={t('alerts.check.next')}
          subtitle={nextAlert.title}
          value={`${formatCityDate(nextAlert.at)}, ${formatClockTime(nextAlert.at, timeZone, locale)}`}
        />
      ) : (
        <Row
          title={t('alerts.check.empty')}
          subtitle={t('alerts.check.emptyHint')}
          onPress={() =>
            navigation.navigate('AlertSettings', undefined, { pop: true })
          }
        />
      )}
      {planEnd !== undefined && (
        <Row title={t('alerts.check.until')} value={formatCityDate(planEnd)} />
      )}
    </Group>
  );
}
