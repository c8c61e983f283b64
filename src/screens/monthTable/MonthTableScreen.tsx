// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function MonthTableScreen(): ReactElement {
  return <Screen title="MonthTable">{null}</Screen>;
}
