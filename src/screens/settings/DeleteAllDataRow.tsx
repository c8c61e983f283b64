// SCAFFOLD
import type { ReactElement } from 'react';

export function DeleteAllDataRow(): ReactElement | null {
  return null;
}
