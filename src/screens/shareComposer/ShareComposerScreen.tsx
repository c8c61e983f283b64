// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function ShareComposerScreen(): ReactElement {
  return <Screen title="ShareComposer">{null}</Screen>;
}
