// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function ProgramDayScreen(): ReactElement {
  return <Screen title="ProgramDay">{null}</Screen>;
}
