// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function SourcesScreen(): ReactElement {
  return <Screen title="Sources">{null}</Screen>;
}
