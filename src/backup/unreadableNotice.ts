import type { RootState } from '../state/types';
import { selectDocument, selectUnreadableKeys } from '../storage/selectors';
import type { Table } from '../storage/table';
import { updateDocument, type WriteThunk } from '../storage/write';
import { isExportedTable } from './format';
import { unreadableNoticeDocument } from './tables';

/** Covers the loaded tables that hold user data; a damaged cache needs no notice. */
export function selectUndismissedKeys(
  state: RootState,
  tables: readonly Table[],
): string[] {
  const dismissedKeys = new Set(
    selectDocument(state, unreadableNoticeDocument).dismissedKeys,
  );
  return tables
    .filter(isExportedTable)
    .flatMap(table => selectUnreadableKeys(state, table))
    .filter(key => !dismissedKeys.has(key));
}

export function dismissUnreadableNotice(tables: readonly Table[]): WriteThunk {
  return (dispatch, getState) =>
    dispatch(
      updateDocument(unreadableNoticeDocument, ({ dismissedKeys }) => ({
        dismissedKeys: [
          ...dismissedKeys,
          ...selectUndismissedKeys(getState(), tables),
        ],
      })),
    );
}
