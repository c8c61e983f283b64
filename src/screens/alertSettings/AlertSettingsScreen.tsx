// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function AlertSettingsScreen(): ReactElement {
  return <Screen title="AlertSettings">{null}</Screen>;
}
