// SCAFFOLD
import type { ReactElement } from 'react';

export function DailyMessageCard(): ReactElement | null {
  return null;
}
