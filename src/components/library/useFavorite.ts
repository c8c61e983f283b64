import { useTranslation } from 'react-i18next';
import {
  addFavorite,
  removeFavorite,
  selectIsFavorite,
} from '../../library/favorites';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';

interface FavoriteControl {
  isFavorite: boolean;
  /** The spoken name of the action that `toggleFavorite` performs. */
  actionLabel: string;
  toggleFavorite: () => void;
}

export function useFavorite(textId: string): FavoriteControl {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector(state => selectIsFavorite(state, textId));
  return {
    isFavorite,
    actionLabel: t(
      isFavorite ? 'library.favorites.remove' : 'library.favorites.add',
    ),
    toggleFavorite() {
      haptics.play('tap');
      dispatch(isFavorite ? removeFavorite(textId) : addFavorite(textId));
    },
  };
}
