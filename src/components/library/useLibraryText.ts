import { useEffect } from 'react';
import type { LibraryText } from '../../library/bundleSchema';
import { selectTextById } from '../../library/selectors';
import { retainedTexts } from '../../library/tables';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { loadRows } from '../../storage/load';

/** Returns the text with `textId`, loading its retained copy if it was withdrawn. */
export function useLibraryText(
  textId: string | null | undefined,
): LibraryText | undefined {
  const dispatch = useAppDispatch();
  const text = useAppSelector(state =>
    textId ? selectTextById(state, textId) : undefined,
  );
  const isMissing = text === undefined;
  useEffect(() => {
    if (textId && isMissing) {
      dispatch(loadRows(retainedTexts, [textId]));
    }
  }, [dispatch, isMissing, textId]);
  return text;
}
