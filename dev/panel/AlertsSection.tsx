// SCAFFOLD
import type { ReactElement } from 'react';
import type { SectionProps } from './sectionProps';

export function AlertsSection(_props: SectionProps): ReactElement | null {
  return null;
}
