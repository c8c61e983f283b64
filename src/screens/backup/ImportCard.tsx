import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { prepareImport, type ImportFailure } from '../../backup/importData';
import type { ImportPlan } from '../../backup/importPlan';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ProgressStatus } from '../../components/ui/ProgressStatus';
import { Text } from '../../components/ui/Text';
import { useAppDispatch } from '../../state/hooks';
import { ALL_TABLES } from '../../store/tables';
import { ImportFailureNotice } from './ImportFailureNotice';

interface ImportCardProps {
  onPlanReady: (plan: ImportPlan) => void;
}

export function ImportCard({ onPlanReady }: ImportCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<ImportFailure>();

  async function chooseFile(): Promise<void> {
    setFailure(undefined);
    setProgress(0);
    const result = await dispatch(prepareImport(ALL_TABLES, setProgress));
    setProgress(undefined);
    if (result && 'failure' in result) {
      setFailure(result);
    } else if (result) {
      onPlanReady(result);
    }
  }

  return (
    <Card>
      <Text role="heading" variant="headline">
        {t('backup.import.title')}
      </Text>
      <Text variant="callout" color="secondaryText">
        {t('backup.import.description')}
      </Text>
      {failure && <ImportFailureNotice failure={failure} />}
      <Button
        variant="tonal"
        icon="download"
        label={t('backup.import.chooseFile')}
        busy={progress !== undefined}
        onPress={chooseFile}
      />
      {progress !== undefined && (
        <ProgressStatus
          label={t('backup.import.checking')}
          fraction={progress}
        />
      )}
    </Card>
  );
}
