import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgramDay, UserProgram } from '../../programs/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { ProgramSummary } from './ProgramSummary';

interface PendingDayProps {
  program: UserProgram;
  /** A day with the status `tomorrow` or `upcoming`. */
  day: ProgramDay;
}

export function PendingDay({ program, day }: PendingDayProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const isTomorrow = day.status === 'tomorrow';
  return (
    <ProgramSummary
      program={program}
      caption={t('programs.dayAndTitle', {
        dayIndex: day.dayIndex,
        title: day.titles[language],
      })}
      title={
        isTomorrow
          ? t('programs.availableTomorrow')
          : t('programs.upcoming.title', { previousDayIndex: day.dayIndex - 1 })
      }
      message={t(
        isTomorrow ? 'programs.doneForToday' : 'programs.upcoming.message',
      )}
    />
  );
}
