import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { restartProgram } from '../../programs/thunks';
import { useAppDispatch } from '../../state/hooks';

interface RestartSheetProps {
  programId: string;
  visible: boolean;
  onRestarted: () => void;
  onClose: () => void;
}

export function RestartSheet({
  programId,
  visible,
  onRestarted,
  onClose,
}: RestartSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function handleConfirm(): Promise<void> {
    // The sheet would cover the toast that reports a failed write.
    onClose();
    if (await dispatch(restartProgram(programId))) {
      onRestarted();
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t('programs.restart.title')}
      message={t('programs.restart.message')}
      confirmLabel={t('programs.restart.confirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
