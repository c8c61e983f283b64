// SCAFFOLD
import type { ReactElement } from 'react';

export function TimeZoneNotices(): ReactElement | null {
  return null;
}
