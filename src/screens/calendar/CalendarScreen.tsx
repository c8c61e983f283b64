import {
  useCallback,
  useDeferredValue,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AdBanner } from '../../components/premium/AdBanner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useReducedMotion } from '../../components/ui/useReducedMotion';
import { selectCityDate } from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';
import type { IsoDate } from '../../time/isoDate';
import { CalendarMonth } from './CalendarMonth';
import { DayDetails } from './DayDetails';
import { SourceNote } from './SourceNote';
import { UpcomingEvents } from './UpcomingEvents';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectCityDate);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  // `undefined` while today is selected, so that the selection follows it past midnight.
  const [pinnedDate, setPinnedDate] = useState<IsoDate>();
  const selectedDate = pinnedDate ?? today;
  // Laying out the Arabic supplication is slow, so the grid is drawn first.
  const detailsDate = useDeferredValue(selectedDate);

  const handleSelectDate = useCallback(
    (date: IsoDate) => setPinnedDate(date === today ? undefined : date),
    [today],
  );
  const handleJumpToDate = useCallback(
    (date: IsoDate) => {
      handleSelectDate(date);
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    },
    [handleSelectDate, isMotionReduced],
  );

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
            onPress={() => handleJumpToDate(today)}
          />
        )
      }
    >
      <CalendarMonth
        today={today}
        selectedDate={selectedDate}
        onSelectDate={handleSelectDate}
      />
      <DayDetails date={detailsDate} isToday={detailsDate === today} />
      <UpcomingEvents today={today} onSelectDate={handleJumpToDate} />
      <SourceNote />
      <AdBanner />
    </Screen>
  );
}
