import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { selectHasDraftWriteFailed } from '../../journal/journalSlice';
import {
  selectEntryById,
  selectIsDraftOverLimit,
} from '../../journal/selectors';
import type { JournalDraft } from '../../journal/tables';
import { FREE_LIMITS } from '../../premium/limits';
import { useAppSelector } from '../../state/hooks';
import { DeleteSheet } from './DeleteSheet';

interface DraftNoticeProps {
  draft: JournalDraft;
  /** True if `draft` was typed before the editor opened. */
  wasRestored: boolean;
  onDiscarded: (message: string) => void;
}

/** The most urgent thing to know about unsaved text, if there is any. */
export function DraftNotice({
  draft,
  wasRestored,
  onDiscarded,
}: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const entry = useAppSelector(state => selectEntryById(state, draft.id));
  const hasWriteFailed = useAppSelector(state =>
    selectHasDraftWriteFailed(state, draft.id),
  );
  const isOverLimit = useAppSelector(state =>
    selectIsDraftOverLimit(state, draft),
  );

  if (hasWriteFailed) {
    return <Notice tone="error" message={t('journal.editor.draftNotStored')} />;
  }
  if (isOverLimit) {
    return (
      <Notice
        tone="warning"
        message={t('journal.editor.limitReached', {
          limit: FREE_LIMITS.journalEntries,
        })}
      />
    );
  }
  if (!wasRestored) {
    return null;
  }
  if (!entry) {
    return <Notice message={t('journal.editor.draftRestored')} />;
  }
  return (
    <>
      <Notice
        message={t('journal.editor.changesRestored')}
        actions={[
          {
            label: t('journal.delete.changes.action'),
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <DeleteSheet
        id={draft.id}
        kind="changes"
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDeleted={onDiscarded}
      />
    </>
  );
}
