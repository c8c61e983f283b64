import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { discardDraft } from '../../journal/drafts';
import { deleteEntry } from '../../journal/entries';
import { useAppDispatch } from '../../state/hooks';

export interface DeleteSheetProps {
  id: string;
  /** A saved entry, the draft of a new one, or the unsaved changes to a saved one. */
  kind: 'entry' | 'draft' | 'changes';
  visible: boolean;
  onClose: () => void;
  /** Receives the confirmation to show. */
  onDeleted: (message: string) => void;
}

export function DeleteSheet({
  id,
  kind,
  visible,
  onClose,
  onDeleted,
}: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function handleConfirm(): Promise<void> {
    onClose();
    if (await dispatch(kind === 'entry' ? deleteEntry(id) : discardDraft(id))) {
      onDeleted(t(`journal.delete.${kind}.done`));
    }
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t(`journal.delete.${kind}.title`)}
      message={t(`journal.delete.${kind}.message`)}
      confirmLabel={t(`journal.delete.${kind}.action`)}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
