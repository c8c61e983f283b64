// SCAFFOLD
import type { ReactElement } from 'react';

export function UnreadableDataNotice(): ReactElement | null {
  return null;
}
