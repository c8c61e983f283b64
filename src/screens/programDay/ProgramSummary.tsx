import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgramIcon } from '../../components/programs/ProgramIcon';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import type { UserProgram } from '../../programs/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

interface ProgramSummaryProps {
  program: UserProgram;
  caption?: string;
  title: string;
  message: string;
  actions?: ReactNode;
}

/** Shown when there is no day to read: a message, then the completed days. */
export function ProgramSummary({
  program,
  caption,
  title,
  message,
  actions,
}: ProgramSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const completedDays = program.days.filter(day => day.status === 'completed');

  function openDay(dayIndex: number): void {
    navigation.dispatch(
      StackActions.push('ProgramDay', { programId: program.id, dayIndex }),
    );
  }

  return (
    <>
      <View style={styles.summary}>
        <ProgramIcon programId={program.id} size="large" />
        <View style={styles.column}>
          {caption !== undefined && (
            <Text variant="footnote" weight="600" color="accent" align="center">
              {caption}
            </Text>
          )}
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        </View>
        {actions !== undefined && <View style={styles.column}>{actions}</View>}
      </View>
      {completedDays.length > 0 && (
        <Group title={t('programs.readAgain')}>
          {completedDays.map(({ dayIndex, titles }) => (
            <Row
              key={dayIndex}
              title={titles[language]}
              subtitle={t('programs.day', { dayIndex })}
              onPress={() => openDay(dayIndex)}
            />
          ))}
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 320, gap: SPACING.sm },
});
