import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgramIcon } from '../../components/programs/ProgramIcon';
import { Card } from '../../components/ui/Card';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Language } from '../../i18n/language';
import type { UserProgram } from '../../programs/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

interface ProgramCardProps {
  program: UserProgram;
  onPress: () => void;
}

function getStatusLabel(
  t: TFunction,
  { progress, currentDay, isLocked }: UserProgram,
  language: Language,
): string | undefined {
  if (progress.state === 'not_started') {
    return undefined;
  }
  if (progress.state === 'completed') {
    return t('programs.completed');
  }
  if (isLocked) {
    return t('programs.locked.progressKept');
  }
  return currentDay.status === 'tomorrow'
    ? t('programs.availableTomorrow')
    : t('programs.dayAndTitle', {
        dayIndex: currentDay.dayIndex,
        title: currentDay.titles[language],
      });
}

export function ProgramCard({
  program,
  onPress,
}: ProgramCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const isLargeText = useIsLargeText();
  const completedCount = program.progress.completedDays.length;
  const dayCount = program.days.length;
  const statusLabel = getStatusLabel(t, program, language);
  const spokenParts = [
    program.titles[language],
    program.isLocked && t('programs.locked.title'),
    t('programs.spokenProgress', { completedCount, dayCount }),
    statusLabel,
    program.summaries[language],
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Card style={styles.card}>
        {!isLargeText && <ProgramIcon programId={program.id} />}
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <Text variant="headline" style={styles.title}>
              {program.titles[language]}
            </Text>
            <View style={styles.counter}>
              {program.isLocked && (
                <Icon name="lock" size={16} color="secondaryText" />
              )}
              <Text variant="footnote" color="secondaryText" tabular>
                {`${completedCount}/${dayCount}`}
              </Text>
            </View>
          </View>
          <Text variant="callout" color="secondaryText">
            {program.summaries[language]}
          </Text>
          {statusLabel !== undefined && (
            <View style={styles.progress}>
              <ProgressBar fraction={completedCount / dayCount} />
              <Text variant="footnote" weight="600" color="accent">
                {statusLabel}
              </Text>
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
  counter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  progress: { gap: SPACING.sm, marginTop: SPACING.sm },
});
