import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportData, type ExportResult } from '../../backup/exportData';
import { useLastExportLabel } from '../../components/journal/useLastExportLabel';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ProgressStatus } from '../../components/ui/ProgressStatus';
import { Text } from '../../components/ui/Text';
import { useAppDispatch } from '../../state/hooks';
import { ALL_TABLES } from '../../store/tables';

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lastExportLabel = useLastExportLabel();
  const [progress, setProgress] = useState<number>();
  const [result, setResult] = useState<ExportResult>();
  const abortController = useRef<AbortController>(undefined);

  // The share sheet must not open over another screen.
  useFocusEffect(useCallback(() => () => abortController.current?.abort(), []));

  async function startExport({ allowIncomplete = false } = {}): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setResult(undefined);
    setProgress(0);
    setResult(
      await dispatch(
        exportData(ALL_TABLES, {
          allowIncomplete,
          signal,
          onProgress: setProgress,
        }),
      ),
    );
    setProgress(undefined);
  }

  return (
    <Card>
      <Text role="heading" variant="headline">
        {t('backup.export.title')}
      </Text>
      <Text variant="callout" color="secondaryText">
        {t('backup.export.description')}
      </Text>
      <Text variant="callout" color="secondaryText">
        {t('backup.export.notEncrypted')}
      </Text>
      {result && (
        <ExportNotice
          result={result}
          onExportIncomplete={() => startExport({ allowIncomplete: true })}
        />
      )}
      <Button
        icon="share"
        label={t('backup.export.action')}
        busy={progress !== undefined}
        onPress={() => startExport()}
      />
      {progress === undefined ? (
        <Text variant="footnote" color="secondaryText" align="center">
          {lastExportLabel}
        </Text>
      ) : (
        <ProgressStatus
          label={t('backup.export.preparing')}
          fraction={progress}
        />
      )}
    </Card>
  );
}

interface ExportNoticeProps {
  result: ExportResult;
  onExportIncomplete: () => void;
}

function ExportNotice({
  result,
  onExportIncomplete,
}: ExportNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  switch (result.status) {
    case 'cancelled':
      return null;
    case 'shared':
      return <Notice message={t('backup.export.shared')} />;
    case 'incomplete':
      return (
        <Notice
          tone="error"
          message={t('backup.export.incomplete', {
            count: result.missingCount,
          })}
          actions={[
            {
              label: t('backup.export.exportRest'),
              onPress: onExportIncomplete,
            },
          ]}
        />
      );
    default:
      return (
        <Notice tone="error" message={t(`backup.export.${result.status}`)} />
      );
  }
}
