// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function MoodPickerScreen(): ReactElement {
  return <Screen title="MoodPicker">{null}</Screen>;
}
