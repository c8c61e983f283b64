// SCAFFOLD
import type { ReactElement } from 'react';
import type { SectionProps } from './sectionProps';

export function WidgetsSection(_props: SectionProps): ReactElement | null {
  return null;
}
