import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JournalGate } from '../../components/journal/JournalGate';
import { Screen } from '../../components/ui/Screen';
import { MonthView } from './MonthView';

export function LookingBackScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('lookingBack.title')}>
      <JournalGate>
        <MonthView />
      </JournalGate>
    </Screen>
  );
}
