// SCAFFOLD
import type { ReactElement } from 'react';

export function BellToggle(_props: { prayer: string }): ReactElement | null {
  return null;
}
