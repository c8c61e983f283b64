import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { DraftChanges } from '../../journal/draftRules';
import { editDraft, openDraft, type DraftTarget } from '../../journal/drafts';
import { selectDraftOrEntry } from '../../journal/selectors';
import type { JournalDraft } from '../../journal/tables';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

/**
 * The draft for `target` and a function that changes and stores it. `target` is
 * read once, on mount, when the journal must be loaded.
 */
export function useDraft(
  target: DraftTarget,
): [JournalDraft, (changes: DraftChanges) => void] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [initialTarget] = useState(target);
  const [draft, setDraft] = useState(() => dispatch(openDraft(target)));
  // A tap and the autocorrection that it commits can arrive within one render.
  const latestDraft = useRef(draft);
  const stored = useAppSelector(state => selectDraftOrEntry(state, draft.id));

  // A screen higher in the stack can edit, save or delete the same draft.
  // While this screen is focused, `stored` lags behind typing, so only a newer version applies.
  useEffect(() => {
    const { id, updatedAt } = latestDraft.current;
    const isStoredNewer =
      stored !== undefined &&
      Date.parse(stored.updatedAt) > Date.parse(updatedAt);
    if (isStoredNewer || !navigation.isFocused()) {
      latestDraft.current = dispatch(
        openDraft({ ...initialTarget, entryId: id }),
      );
      setDraft(latestDraft.current);
    }
  }, [dispatch, initialTarget, navigation, stored]);

  const changeDraft = useCallback(
    (changes: DraftChanges) => {
      latestDraft.current = dispatch(editDraft(latestDraft.current, changes));
      setDraft(latestDraft.current);
    },
    [dispatch],
  );

  return [draft, changeDraft];
}
