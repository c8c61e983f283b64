import type { TFunction } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listUpcomingEvents,
  type EventOccurrence,
} from '../../calendar/events';
import {
  selectCalendarEvents,
  selectHijriConfig,
} from '../../calendar/selectors';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { selectFormatLocale, selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';
import { countDaysBetween, type IsoDate } from '../../time/isoDate';
import { EVENT_ICONS } from './eventIcons';

const COLLAPSED_ROW_COUNT = 5;

interface UpcomingEventsProps {
  today: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

function formatDaysUntil(
  t: TFunction,
  today: IsoDate,
  { date, isEve }: EventOccurrence,
): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return t(isEve ? 'calendar.tonight' : 'common.today');
  }
  return dayCount === 1
    ? t('calendar.tomorrow')
    : t('calendar.inDays', { dayCount });
}

function UpcomingEventList({
  today,
  onSelectDate,
}: UpcomingEventsProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const locale = useAppSelector(selectFormatLocale);
  const config = useAppSelector(selectHijriConfig);
  const events = useAppSelector(selectCalendarEvents);
  const [isExpanded, setIsExpanded] = useState(false);
  const occurrences = listUpcomingEvents(today, config, events);
  const visibleOccurrences = isExpanded
    ? occurrences
    : occurrences.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Group title={t('calendar.upcoming.title')}>
      {visibleOccurrences.map(occurrence => (
        <Row
          key={occurrence.id}
          icon={EVENT_ICONS[occurrence.kind]}
          title={occurrence.names[language]}
          subtitle={formatDate(occurrence.date, 'full', locale)}
          value={formatDaysUntil(t, today, occurrence)}
          trailing={null}
          onPress={() => onSelectDate(occurrence.date)}
        />
      ))}
      <Button
        variant="plain"
        label={t(
          isExpanded
            ? 'calendar.upcoming.showFewer'
            : 'calendar.upcoming.showAll',
        )}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Group>
  );
}

/** Memoized, since selecting a day or a month does not change the list. */
export const UpcomingEvents = memo(UpcomingEventList);
