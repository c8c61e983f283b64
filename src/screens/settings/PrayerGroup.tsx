// SCAFFOLD
import type { ReactElement } from 'react';

export function PrayerGroup(): ReactElement | null {
  return null;
}
