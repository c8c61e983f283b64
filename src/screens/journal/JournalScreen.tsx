// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function JournalScreen(): ReactElement {
  return <Screen title="Journal">{null}</Screen>;
}
