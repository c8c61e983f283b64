// SCAFFOLD
import type { ReactElement } from 'react';

export function ShareRamadanButton(_props: {
  dates: string[];
}): ReactElement | null {
  return null;
}
