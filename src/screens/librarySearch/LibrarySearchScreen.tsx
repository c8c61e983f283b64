// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function LibrarySearchScreen(): ReactElement {
  return <Screen title="LibrarySearch">{null}</Screen>;
}
