// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function AlertCheckScreen(): ReactElement {
  return <Screen title="AlertCheck">{null}</Screen>;
}
