// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function LookingBackScreen(): ReactElement {
  return <Screen title="LookingBack">{null}</Screen>;
}
