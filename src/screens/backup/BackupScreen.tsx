import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '../../backup/importPlan';
import { Screen } from '../../components/ui/Screen';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { ImportPreview } from './ImportPreview';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const [plan, setPlan] = useState<ImportPlan>();
  if (plan) {
    return <ImportPreview plan={plan} onClose={() => setPlan(undefined)} />;
  }
  return (
    <Screen title={t('settings.data.backup')}>
      <ExportCard />
      <ImportCard onPlanReady={setPlan} />
    </Screen>
  );
}
