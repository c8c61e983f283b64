// SCAFFOLD
import type { ReactElement } from 'react';

export function AlertHints(): ReactElement | null {
  return null;
}
