import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EntryRow } from '../../components/journal/EntryRow';
import { LinkedTextRow } from '../../components/journal/LinkedTextRow';
import { Group } from '../../components/ui/Group';
import { Text } from '../../components/ui/Text';
import { selectMoods } from '../../library/selectors';
import { isDayEmpty, type DaySummary } from '../../lookingBack/monthSummary';
import { selectFormatLocale, selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import type { IsoDate } from '../../time/isoDate';
import { ProgramDayRow } from './ProgramDayRow';

interface DayDetailsProps {
  date: IsoDate;
  day: DaySummary;
}

export function DayDetails({ date, day }: DayDetailsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useAppSelector(selectFormatLocale);
  const language = useAppSelector(selectLanguage);
  const moods = useAppSelector(selectMoods);

  function getMoodLabel(moodId: string): string | undefined {
    return moods.find(mood => mood.id === moodId)?.labels[language];
  }

  const { moodIds, draws, entries, completions } = day;
  const subtitle = isDayEmpty(day)
    ? t('lookingBack.emptyDay')
    : moodIds.map(getMoodLabel).filter(Boolean).join(' · ');

  return (
    <>
      <View aria-live="polite" style={styles.heading}>
        <Text role="heading" variant="headline">
          {formatDate(date, 'weekdayDayMonth', locale)}
        </Text>
        {subtitle !== '' && (
          <Text variant="callout" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {entries.length > 0 && (
        <Group title={t('lookingBack.entries')}>
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </Group>
      )}
      {completions.length > 0 && (
        <Group title={t('common.tabs.programs')}>
          {completions.map(completion => (
            <ProgramDayRow
              key={`${completion.programId}:${completion.dayIndex}`}
              {...completion}
            />
          ))}
        </Group>
      )}
      {draws.length > 0 && (
        <Group title={t('lookingBack.texts')}>
          {draws.map(({ textId, moodId }) => (
            <LinkedTextRow
              key={textId}
              textId={textId}
              caption={getMoodLabel(moodId)}
            />
          ))}
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
