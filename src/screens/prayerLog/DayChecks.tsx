import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePrayerCheck,
  type ScheduledPrayer,
} from '../../components/prayerLog/usePrayerCheck';
import { CheckMark } from '../../components/ui/CheckMark';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { calculatePrayerDay } from '../../prayer/calculatePrayerDay';
import { selectPrayerConfig } from '../../prayer/selectors';
import { selectIsDayExcused } from '../../prayerLog/selectors';
import { DAILY_PRAYERS } from '../../prayerLog/tables';
import { setDayExcused } from '../../prayerLog/thunks';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';
import type { IsoDate } from '../../time/isoDate';

export function DayChecks({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const config = useAppSelector(selectPrayerConfig);
  const locale = useAppSelector(selectFormatLocale);
  const isExcused = useAppSelector(state => selectIsDayExcused(state, date));
  if (!config) {
    return null;
  }
  const times = calculatePrayerDay(date, config);
  return (
    <Group
      title={formatDate(date, 'weekdayDayMonth', locale)}
      footer={t('prayerLog.footer')}
    >
      {DAILY_PRAYERS.map(prayer => (
        <PrayerCheckRow
          key={prayer}
          date={date}
          prayer={prayer}
          startsAt={times[prayer]}
        />
      ))}
      <SwitchRow
        title={t('prayerLog.excused')}
        checked={isExcused}
        onChange={checked => dispatch(setDayExcused(date, checked))}
      />
    </Group>
  );
}

function PrayerCheckRow(props: ScheduledPrayer): ReactElement {
  const { t } = useTranslation();
  const { isChecked, isEnabled, toggleCheck } = usePrayerCheck(props);
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      title={t(`prayer.names.${props.prayer}`)}
      disabled={!isEnabled}
      trailing={<CheckMark checked={isChecked} />}
      onPress={toggleCheck}
    />
  );
}
