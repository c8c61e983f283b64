import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { UserProgram } from '../../programs/selectors';
import { ProgramSummary } from './ProgramSummary';

interface ProgramEndingProps {
  program: UserProgram;
  onRestart: () => void;
}

export function ProgramEnding({
  program,
  onRestart,
}: ProgramEndingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgramSummary
      program={program}
      title={t('programs.ending.title')}
      message={t('programs.ending.message')}
      actions={
        <Button
          variant="plain"
          icon="refresh"
          label={t('programs.restart.action')}
          onPress={onRestart}
        />
      }
    />
  );
}
