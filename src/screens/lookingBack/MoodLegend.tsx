import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoodIcon } from '../../components/moods/MoodIcon';
import { Text } from '../../components/ui/Text';
import { selectMoodById } from '../../library/selectors';
import {
  countDaysByMood,
  type MonthSummary,
  type MoodDayCount,
} from '../../lookingBack/monthSummary';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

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
  if (counts.length === 0) {
    return (
      <Text variant="footnote" color="secondaryText" align="center">
        {t('lookingBack.noMoods')}
      </Text>
    );
  }
  return (
    <View style={styles.legend}>
      {counts.map(count => (
        <LegendItem key={count.moodId} {...count} />
      ))}
    </View>
  );
}

function LegendItem({ moodId, dayCount }: MoodDayCount): ReactElement | null {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const mood = useAppSelector(state => selectMoodById(state, moodId));
  if (!mood) {
    return null;
  }
  return (
    <View style={styles.item}>
      <MoodIcon mood={mood} size={18} color="accent" />
      <Text variant="footnote" color="secondaryText" style={styles.label}>
        {t('lookingBack.moodDayCount', {
          mood: mood.labels[language],
          count: dayCount,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
