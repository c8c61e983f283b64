// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function TimesScreen(): ReactElement {
  return <Screen title="Times">{null}</Screen>;
}
