// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function QiblaScreen(): ReactElement {
  return <Screen title="Qibla">{null}</Screen>;
}
