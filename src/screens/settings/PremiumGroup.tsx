// SCAFFOLD
import type { ReactElement } from 'react';

export function PremiumGroup(): ReactElement | null {
  return null;
}
