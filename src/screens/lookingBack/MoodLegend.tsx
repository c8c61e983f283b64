import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Legend, LegendItem } from '../../components/calendar/Legend';
import { MoodIcon } from '../../components/moods/MoodIcon';
import { selectMoodById } from '../../library/selectors';
import {
  countDaysByMood,
  type MonthSummary,
  type MoodDayCount,
} from '../../lookingBack/monthSummary';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';

/** More would push the selected day off the screen. */
const MAX_MOOD_COUNT = 4;

/** The month's most frequent moods. */
export function MoodLegend({
  summary,
}: {
  summary: MonthSummary;
}): ReactElement {
  const { t } = useTranslation();
  const counts = countDaysByMood(summary).slice(0, MAX_MOOD_COUNT);
  return (
    <Legend emptyMessage={t('lookingBack.noMoods')}>
      {counts.map(count => (
        <MoodItem key={count.moodId} {...count} />
      ))}
    </Legend>
  );
}

function MoodItem({ moodId, dayCount }: MoodDayCount): ReactElement | null {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const mood = useAppSelector(state => selectMoodById(state, moodId));
  if (!mood) {
    return null;
  }
  return (
    <LegendItem
      mark={<MoodIcon mood={mood} size={18} color="accent" />}
      label={t('lookingBack.moodDayCount', {
        mood: mood.labels[language],
        count: dayCount,
      })}
    />
  );
}
