import * as v from 'valibot';
import { defineDocument, type Table } from '../storage/table';

/** The storage keys of the unreadable values whose notice the user has dismissed. */
export const unreadableNoticeDocument = defineDocument<{
  dismissedKeys: string[];
}>({
  name: 'unreadableNotice',
  schema: v.object({ dismissedKeys: v.array(v.string()) }),
  defaultValue: { dismissedKeys: [] },
});

export const BACKUP_TABLES: Table[] = [unreadableNoticeDocument];
