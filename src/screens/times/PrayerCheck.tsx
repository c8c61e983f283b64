// SCAFFOLD
import type { ReactElement } from 'react';

export function PrayerCheck(_props: {
  date: string;
  prayer: string;
  startsAt: number;
}): ReactElement | null {
  return null;
}
