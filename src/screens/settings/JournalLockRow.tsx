// SCAFFOLD
import type { ReactElement } from 'react';

export function JournalLockRow(): ReactElement | null {
  return null;
}
