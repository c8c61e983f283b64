import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { TabScreenProps } from '../../navigation/routes';
import { selectPrograms, type UserProgram } from '../../programs/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { ProgramCard } from './ProgramCard';

export function ProgramsScreen({
  navigation,
}: TabScreenProps<'Programs'>): ReactElement {
  const { t } = useTranslation();
  // Progress changes while a program day covers this screen, so that day is drawn first.
  const programs = useDeferredValue(useAppSelector(selectPrograms));
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  function openProgram(program: UserProgram): void {
    if (program.isLocked) {
      navigation.navigate('Paywall', { reason: 'programs' });
    } else {
      navigation.navigate('ProgramDay', { programId: program.id });
    }
  }

  return (
    <Screen title={t('common.tabs.programs')} scrollRef={scrollRef}>
      <Text variant="callout" color="secondaryText" style={styles.introduction}>
        {t('programs.introduction')}
      </Text>
      <View style={styles.cards}>
        {programs.map(program => (
          <ProgramCard
            key={program.id}
            program={program}
            onPress={() => openProgram(program)}
          />
        ))}
      </View>
      <Text variant="footnote" color="secondaryText" style={styles.footnote}>
        {t('programs.authorship')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs },
  cards: { gap: SPACING.md },
  footnote: { paddingHorizontal: SPACING.lg },
});
