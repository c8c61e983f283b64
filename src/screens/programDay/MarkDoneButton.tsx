import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useToast } from '../../components/ui/Toast';
import { markDayDone } from '../../programs/thunks';
import { useAppDispatch, useServices } from '../../state/hooks';

interface MarkDoneButtonProps {
  programId: string;
  dayIndex: number;
  onDone: () => void;
  onNoteTooLong: () => void;
}

export function MarkDoneButton({
  programId,
  dayIndex,
  onDone,
  onNoteTooLong,
}: MarkDoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSaving(true);
    const { isDone, noteResult } = await dispatch(
      markDayDone(programId, dayIndex),
    );
    setIsSaving(false);
    if (isDone) {
      haptics.play('success');
      showToast(
        noteResult === 'saved'
          ? t('programs.note.saved')
          : t('programs.dayDone', { dayIndex }),
      );
      onDone();
    } else if (noteResult === 'tooLong') {
      showToast(t('programs.note.tooLong'));
      onNoteTooLong();
    }
  }

  return (
    <Button
      icon="check"
      label={t('programs.markDone')}
      busy={isSaving}
      onPress={handlePress}
    />
  );
}
