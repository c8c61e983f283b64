// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function TodayScreen(): ReactElement {
  return <Screen title="Today">{null}</Screen>;
}
