// SCAFFOLD
import type { ReactElement } from 'react';

export function BrandMark(_props: { size: number }): ReactElement | null {
  return null;
}
