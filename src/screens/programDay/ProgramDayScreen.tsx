import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { selectProgramById } from '../../programs/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { ProgramView } from './ProgramView';

export function ProgramDayScreen({
  navigation,
  route: { params },
}: StackScreenProps<'ProgramDay'>): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const program = useAppSelector(state =>
    selectProgramById(state, params.programId),
  );

  if (!program) {
    return (
      <Screen title={t('common.tabs.programs')}>
        <EmptyState
          icon="sprout"
          title={t('programs.withdrawn.title')}
          message={t('programs.withdrawn.message')}
          action={{
            label: t('programs.showAll'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Programs' }),
          }}
        />
      </Screen>
    );
  }
  if (program.isLocked) {
    return (
      <Screen title={program.titles[language]}>
        <EmptyState
          icon="lock"
          title={t('programs.locked.title')}
          message={t('programs.locked.message')}
          action={{
            label: t('programs.locked.action'),
            onPress: () =>
              navigation.navigate('Paywall', { reason: 'programs' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <ProgramView
      program={program}
      dayIndex={params.dayIndex}
      onSelectDay={dayIndex => navigation.setParams({ dayIndex })}
    />
  );
}
