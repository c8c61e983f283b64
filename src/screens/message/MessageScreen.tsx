// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function MessageScreen(): ReactElement {
  return <Screen title="Message">{null}</Screen>;
}
