import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { applyImport, type ImportFailure } from '../../backup/importData';
import {
  countRows,
  hasChanges,
  omitSettings,
  type ImportPlan,
} from '../../backup/importPlan';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { ProgressStatus } from '../../components/ui/ProgressStatus';
import { Screen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useToast } from '../../components/ui/Toast';
import { i18n } from '../../i18n/i18n';
import { selectIsJournalLockEnabled } from '../../journal/lock';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { ImportFailureNotice } from './ImportFailureNotice';
import { PlanSummary } from './PlanSummary';

interface ImportPreviewProps {
  plan: ImportPlan;
  onClose: () => void;
}

export function ImportPreview({
  plan,
  onClose,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isLockEnabled = useAppSelector(selectIsJournalLockEnabled);
  // On a phone in use, another city or method would change the prayer times unasked.
  const [includesSettings, setIncludesSettings] = useState(
    !plan.hasStoredUserData,
  );
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<ImportFailure>();
  const scrollRef = useRef<ScrollView>(null);
  const dataPlan = omitSettings(plan);
  const selectedPlan = includesSettings ? plan : dataPlan;
  const isImporting = progress !== undefined;

  async function startImport(): Promise<void> {
    setFailure(undefined);
    setProgress(0);
    const importFailure = await dispatch(
      applyImport(selectedPlan, setProgress),
    );
    setProgress(undefined);
    setFailure(importFailure);
    if (importFailure) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    } else {
      // `t` is bound to the language from before the import.
      showToast(i18n.t('backup.import.finished'));
      onClose();
    }
  }

  const footer = (
    <>
      {isImporting && (
        <ProgressStatus
          label={t('backup.import.importing')}
          fraction={progress}
        />
      )}
      <Button
        label={t('backup.preview.confirm')}
        busy={isImporting}
        disabled={!hasChanges(countRows(selectedPlan))}
        onPress={startImport}
      />
    </>
  );

  return (
    <Screen
      title={t('backup.preview.title')}
      footer={footer}
      scrollRef={scrollRef}
    >
      {failure && <ImportFailureNotice failure={failure} />}
      {!hasChanges(countRows(dataPlan)) && (
        <Notice message={t('backup.preview.nothingNew')} />
      )}
      {plan.unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('backup.preview.unreadable', {
            count: plan.unreadableCount,
          })}
        />
      )}
      {hasChanges(countRows(plan, 'settings')) && (
        <Group footer={t('backup.preview.settingsExplanation')}>
          <SwitchRow
            title={t('backup.preview.includeSettings')}
            checked={includesSettings}
            disabled={isImporting}
            onChange={setIncludesSettings}
          />
        </Group>
      )}
      {!isLockEnabled && (
        <Notice message={t('backup.preview.lockNotImported')} />
      )}
      <PlanSummary plan={dataPlan} />
      <Button
        variant="plain"
        label={t('common.cancel')}
        disabled={isImporting}
        onPress={onClose}
      />
    </Screen>
  );
}
