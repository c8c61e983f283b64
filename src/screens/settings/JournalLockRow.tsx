import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useToast } from '../../components/ui/Toast';
import {
  selectIsJournalLockEnabled,
  setJournalLockEnabled,
} from '../../journal/lock';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

export function JournalLockRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isEnabled = useAppSelector(selectIsJournalLockEnabled);
  const [isPrompting, setIsPrompting] = useState(false);

  async function handleChange(checked: boolean): Promise<void> {
    setIsPrompting(true);
    const result = await dispatch(setJournalLockEnabled(checked));
    setIsPrompting(false);
    if (checked && result === 'unavailable') {
      showToast(t('journal.lock.unavailable'));
    }
  }

  return (
    <SwitchRow
      icon="lock"
      title={t('journal.lock.title')}
      subtitle={t('journal.lock.description')}
      checked={isEnabled}
      disabled={isPrompting}
      onChange={handleChange}
    />
  );
}
