// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function DhikrScreen(): ReactElement {
  return <Screen title="Dhikr">{null}</Screen>;
}
