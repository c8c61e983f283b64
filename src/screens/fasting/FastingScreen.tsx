// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function FastingScreen(): ReactElement {
  return <Screen title="Fasting">{null}</Screen>;
}
