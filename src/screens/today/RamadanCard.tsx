import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogDayLoader } from '../../components/dailyLog/LogLoader';
import { QuoteCard } from '../../components/library/QuoteCard';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import type { UpcomingPhase } from '../../ramadan/phase';
import {
  selectIftarSupplication,
  selectRamadanPhase,
} from '../../ramadan/selectors';
import { fastingDaysTable } from '../../ramadan/tables';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';
import { EidGreeting } from './EidGreeting';
import { FastCheckRow } from './FastCheckRow';
import { FastCountdown } from './FastCountdown';

export function RamadanCard(): ReactElement | null {
  const { t } = useTranslation();
  const phase = useAppSelector(selectRamadanPhase);
  if (!phase) {
    return null;
  }
  if (phase.kind === 'upcoming') {
    return <UpcomingRamadan phase={phase} />;
  }
  if (phase.kind === 'eid') {
    return <EidGreeting phase={phase} />;
  }
  return (
    <>
      {phase.isIftarTime && <IftarSupplication />}
      <Group>
        {phase.kind === 'active' ? (
          <FastCountdown phase={phase} />
        ) : (
          <CompletedRow />
        )}
        {phase.markableDate !== null && (
          <FastCheckRow date={phase.markableDate} />
        )}
      </Group>
      {phase.markableDate !== null && (
        <LogDayLoader
          table={fastingDaysTable}
          date={phase.markableDate}
          failureMessage={t('ramadan.dayLoadFailed')}
        />
      )}
    </>
  );
}

function UpcomingRamadan({ phase }: { phase: UpcomingPhase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useAppSelector(selectFormatLocale);
  return (
    <Group>
      <Row
        icon="moon"
        title={
          phase.remainingDayCount > 1
            ? t('ramadan.upcoming.remainingDays', {
                dayCount: phase.remainingDayCount,
              })
            : t('ramadan.upcoming.eve')
        }
        subtitle={t('ramadan.upcoming.firstFast', {
          date: formatDate(phase.firstDate, 'weekdayDayMonth', locale),
        })}
        onPress={() => navigation.navigate('Fasting')}
      />
    </Group>
  );
}

function CompletedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="moon"
      title={t('ramadan.completed.title')}
      subtitle={t('ramadan.completed.message')}
      onPress={() => navigation.navigate('Fasting')}
    />
  );
}

function IftarSupplication(): ReactElement | null {
  const { t } = useTranslation();
  const supplication = useAppSelector(selectIftarSupplication);
  return supplication ? (
    <QuoteCard quote={supplication} title={t('ramadan.iftarSupplication')} />
  ) : null;
}
