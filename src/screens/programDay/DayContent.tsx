import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { JournalGate } from '../../components/journal/JournalGate';
import { QuoteCard } from '../../components/library/QuoteCard';
import { Card } from '../../components/ui/Card';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Text } from '../../components/ui/Text';
import { selectTextById } from '../../library/selectors';
import type { ProgramDay, UserProgram } from '../../programs/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { DayNotes } from './DayNotes';

interface DayContentProps {
  program: UserProgram;
  day: ProgramDay;
}

export function DayContent({ program, day }: DayContentProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const text = useAppSelector(state => selectTextById(state, day.textId));
  // At 200%, long German and Turkish words overflow a line of `reading`.
  const paragraphVariant = useIsLargeText() ? 'body' : 'reading';
  const isCompleted = day.status === 'completed';
  return (
    <>
      <View style={styles.heading}>
        <Text variant="footnote" weight="600" color="accent">
          {t(isCompleted ? 'programs.dayDone' : 'programs.day', {
            dayIndex: day.dayIndex,
          })}
        </Text>
        <Text role="heading" variant="title">
          {day.titles[language]}
        </Text>
      </View>
      {text && <QuoteCard quote={text} />}
      {day.reflection[language].split('\n\n').map(paragraph => (
        <Text
          key={paragraph}
          selectable
          variant={paragraphVariant}
          style={styles.inset}
        >
          {paragraph}
        </Text>
      ))}
      <Card tone="accent" style={styles.section}>
        <Text role="heading" variant="footnote" weight="600" color="accent">
          {t(isCompleted ? 'programs.task.past' : 'programs.task.today')}
        </Text>
        <Text selectable>{day.task[language]}</Text>
      </Card>
      <View style={styles.section}>
        <Text
          role="heading"
          variant="footnote"
          weight="600"
          color="secondaryText"
          style={styles.inset}
        >
          {t('programs.note.label')}
        </Text>
        <JournalGate inline>
          <DayNotes program={program} day={day} />
        </JournalGate>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACING.xs },
  inset: { paddingHorizontal: SPACING.xs },
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
});
