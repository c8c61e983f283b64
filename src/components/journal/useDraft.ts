import { useCallback, useRef, useState } from 'react';
import type { DraftChanges } from '../../journal/draftRules';
import { editDraft, openDraft, type DraftTarget } from '../../journal/drafts';
import type { JournalDraft } from '../../journal/tables';
import { useAppDispatch } from '../../state/hooks';

/**
 * The draft for `target` and a function that changes and stores it. `target` is
 * read once, on mount, when the journal must be loaded.
 */
export function useDraft(
  target: DraftTarget,
): [JournalDraft, (changes: DraftChanges) => void] {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(() => dispatch(openDraft(target)));
  // A tap and the autocorrection that it commits can arrive within one render.
  const latestDraft = useRef(draft);

  const changeDraft = useCallback(
    (changes: DraftChanges) => {
      latestDraft.current = dispatch(editDraft(latestDraft.current, changes));
      setDraft(latestDraft.current);
    },
    [dispatch],
  );

  return [draft, changeDraft];
}
