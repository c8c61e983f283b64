import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui/Row';
import { selectBundle } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';

interface ProgramDayRowProps {
  programId: string;
  dayIndex: number;
}

export function ProgramDayRow({
  programId,
  dayIndex,
}: ProgramDayRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const program = useAppSelector(state =>
    selectBundle(state).programs.find(({ id }) => id === programId),
  );
  const dayLabel = t('lookingBack.programDay', { dayIndex });
  // A later content bundle may lack the program.
  if (!program) {
    return <Row icon="sprout" title={dayLabel} />;
  }
  return (
    <Row
      icon="sprout"
      title={program.titles[language]}
      value={dayLabel}
      onPress={() => navigation.navigate('ProgramDay', { programId, dayIndex })}
    />
  );
}
