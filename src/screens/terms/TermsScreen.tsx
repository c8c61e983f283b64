// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function TermsScreen(): ReactElement {
  return <Screen title="Terms">{null}</Screen>;
}
