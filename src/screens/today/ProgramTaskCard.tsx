// SCAFFOLD
import type { ReactElement } from 'react';

export function ProgramTaskCard(): ReactElement | null {
  return null;
}
