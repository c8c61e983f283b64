// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function JournalEditorScreen(): ReactElement {
  return <Screen title="JournalEditor">{null}</Screen>;
}
