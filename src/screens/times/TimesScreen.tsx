import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHijriDate } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import { LogDayLoader } from '../../components/dailyLog/LogLoader';
import { EstimateNotice } from '../../components/prayer/EstimateNotice';
import { Pager } from '../../components/time/Pager';
import { SwipeArea } from '../../components/time/SwipeArea';
import { Button } from '../../components/ui/Button';
import { Deferred } from '../../components/ui/Deferred';
import { Group } from '../../components/ui/Group';
import { Screen } from '../../components/ui/Screen';
import { useResetOnReentry } from '../../navigation/useResetOnReentry';
import { calculatePrayerDay } from '../../prayer/calculatePrayerDay';
import { selectCityDate, selectPrayerConfig } from '../../prayer/selectors';
import { PRAYER_NAMES } from '../../prayer/types';
import { prayerLogTable } from '../../prayerLog/tables';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import { addDays } from '../../time/isoDate';
import { AlertHints } from './AlertHints';
import { CityAndMethodBar } from './CityAndMethodBar';
import { PrayerRow } from './PrayerRow';
import { TimesLinks } from './TimesLinks';

const MAX_DAY_OFFSET = 30;

export function TimesScreen(): ReactElement | null {
  const { t } = useTranslation();
  const config = useAppSelector(selectPrayerConfig);
  const today = useAppSelector(selectCityDate);
  const locale = useAppSelector(selectFormatLocale);
  const [dayOffset, setDayOffset] = useState(0);

  // After a resume, another day's iftar could be mistaken for today's.
  const showToday = useCallback(() => setDayOffset(0), []);
  useResetOnReentry(showToday);

  if (!config) {
    return null;
  }
  const day = calculatePrayerDay(addDays(today, dayOffset), config);

  function stepDay(direction: -1 | 1): void {
    setDayOffset(offset =>
      Math.abs(offset + direction) > MAX_DAY_OFFSET
        ? offset
        : offset + direction,
    );
  }

  return (
    <Screen
      title={t('common.tabs.times')}
      headerActions={
        dayOffset !== 0 && (
          <Button
            variant="plain"
            label={t('common.today')}
            onPress={showToday}
          />
        )
      }
    >
      <View style={styles.timetable}>
        <CityAndMethodBar day={day} config={config} />
        <SwipeArea onStep={stepDay}>
          <Group>
            <View style={styles.pager}>
              <Pager
                unit="day"
                title={formatDate(day.date, 'weekdayDayMonth', locale)}
                subtitle={formatHijriDate(t, toHijri(day.date, config.hijri))}
                hasPrevious={dayOffset > -MAX_DAY_OFFSET}
                hasNext={dayOffset < MAX_DAY_OFFSET}
                onStep={stepDay}
              />
            </View>
            {PRAYER_NAMES.map(name => (
              <PrayerRow key={name} name={name} day={day} config={config} />
            ))}
          </Group>
        </SwipeArea>
      </View>
      <LogDayLoader
        table={prayerLogTable}
        date={day.date}
        failureMessage={t('prayerLog.dayLoadFailed')}
      />
      <EstimateNotice day={day} />
      <AlertHints />
      <Deferred>
        <TimesLinks date={day.date} />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  timetable: { gap: SPACING.xs, marginTop: -SPACING.sm },
  pager: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
