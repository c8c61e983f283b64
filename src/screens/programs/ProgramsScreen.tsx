// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function ProgramsScreen(): ReactElement {
  return <Screen title="Programs">{null}</Screen>;
}
