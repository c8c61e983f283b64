import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AdBanner } from '../../components/premium/AdBanner';
import { useDateSelection } from '../../components/time/useDateSelection';
import { Button } from '../../components/ui/Button';
import { Deferred } from '../../components/ui/Deferred';
import { Screen } from '../../components/ui/Screen';
import { useReducedMotion } from '../../components/ui/useReducedMotion';
import type { TabScreenProps } from '../../navigation/routes';
import { useResetOnReentry } from '../../navigation/useResetOnReentry';
import { selectCityDate } from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';
import type { IsoDate } from '../../time/isoDate';
import { CalendarMonth } from './CalendarMonth';
import { DayDetails } from './DayDetails';
import { SourceNote } from './SourceNote';
import { UpcomingEvents } from './UpcomingEvents';

export function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectCityDate);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [selectedDate, selectDate] = useDateSelection(today);
  // Laying out the Arabic supplication is slow, so the grid is drawn first.
  const detailsDate = useDeferredValue(selectedDate);

  const handleJumpToDate = useCallback(
    (date: IsoDate) => {
      selectDate(date);
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    },
    [selectDate, isMotionReduced],
  );

  const requestedDate = route.params?.date;
  useEffect(() => {
    if (requestedDate !== undefined) {
      handleJumpToDate(requestedDate);
      // Cleared, so that the same date can be requested again.
      navigation.setParams({ date: undefined });
    }
  }, [handleJumpToDate, navigation, requestedDate]);

  const showToday = useCallback(
    () => handleJumpToDate(today),
    [handleJumpToDate, today],
  );
  useResetOnReentry(showToday);

  return (
    <Screen
      title={t('common.tabs.calendar')}
      scrollRef={scrollRef}
      headerActions={
        selectedDate !== today && (
          <Button
            variant="plain"
            label={t('common.today')}
            aria-label={t('calendar.goToToday')}
            onPress={showToday}
          />
        )
      }
    >
      <CalendarMonth
        today={today}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
      />
      <Deferred>
        <DayDetails date={detailsDate} isToday={detailsDate === today} />
        <UpcomingEvents today={today} onSelectDate={handleJumpToDate} />
        <SourceNote />
        <AdBanner />
      </Deferred>
    </Screen>
  );
}
