// SCAFFOLD
import type { ReactElement } from 'react';

export function RamadanCard(): ReactElement | null {
  return null;
}
