// SCAFFOLD
import type { ReactElement } from 'react';

export function QiblaChip(): ReactElement | null {
  return null;
}
