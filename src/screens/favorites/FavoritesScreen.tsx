// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function FavoritesScreen(): ReactElement {
  return <Screen title="Favorites">{null}</Screen>;
}
