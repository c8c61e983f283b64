import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgramIcon } from '../../components/programs/ProgramIcon';
import { Card } from '../../components/ui/Card';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Group } from '../../components/ui/Group';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectActiveProgram } from '../../programs/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

export function ProgramTaskCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const program = useAppSelector(selectActiveProgram);
  const isLargeText = useIsLargeText();

  if (!program) {
    return (
      <Group>
        <Row
          icon="sprout"
          title={t('programs.invitation.title')}
          subtitle={t('programs.invitation.subtitle')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Programs' })}
        />
      </Group>
    );
  }

  const day = program.currentDay;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ProgramDay', { programId: program.id })
      }
    >
      <Card>
        <View style={styles.header}>
          {!isLargeText && <ProgramIcon programId={program.id} />}
          <View style={styles.titles}>
            <Text variant="footnote" color="secondaryText">
              {t('programs.programAndDay', {
                program: program.titles[language],
                dayIndex: day.dayIndex,
              })}
            </Text>
            <Text weight="600" maxScale={1.6}>
              {day.titles[language]}
            </Text>
          </View>
          <Icon name="chevronRight" size={16} color="secondaryText" />
        </View>
        {day.status === 'available' ? (
          <Text>{day.task[language]}</Text>
        ) : (
          <Text color="secondaryText">{t('programs.availableTomorrow')}</Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
