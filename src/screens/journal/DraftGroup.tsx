import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/journal/EntryRow';
import { Group } from '../../components/ui/Group';
import { selectDrafts } from '../../journal/selectors';
import { useAppSelector } from '../../state/hooks';

export function DraftGroup(): ReactElement | null {
  const { t } = useTranslation();
  const drafts = useAppSelector(selectDrafts);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Group title={t('journal.drafts', { count: drafts.length })}>
      {drafts.map(draft => (
        <EntryRow key={draft.id} entry={draft} />
      ))}
    </Group>
  );
}
