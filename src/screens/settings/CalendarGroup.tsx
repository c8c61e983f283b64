// SCAFFOLD
import type { ReactElement } from 'react';

export function CalendarGroup(): ReactElement | null {
  return null;
}
