import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchButton } from '../../components/library/SearchButton';
import { TextList } from '../../components/library/TextList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import {
  addFavorite,
  removeFavorite,
  selectFavoriteTextIds,
} from '../../library/favorites';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

export function FavoritesScreen({
  navigation,
}: StackScreenProps<'Favorites'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const textIds = useAppSelector(selectFavoriteTextIds);
  const [removedTextId, setRemovedTextId] = useState<string>();
  const isEmpty = textIds.length === 0;
  const canUndo =
    removedTextId !== undefined && !textIds.includes(removedTextId);

  function handleUnfavorite(textId: string): void {
    setRemovedTextId(textId);
    dispatch(removeFavorite(textId));
  }

  return (
    <Screen
      title={t('library.favorites.title')}
      headerActions={<SearchButton />}
      scrollable={isEmpty}
      footer={
        canUndo && (
          <Notice
            message={t('library.favorites.removed')}
            actions={[
              {
                label: t('library.favorites.undo'),
                onPress: () => dispatch(addFavorite(removedTextId)),
              },
            ]}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="heart"
          title={t('library.favorites.empty.title')}
          message={t('library.favorites.empty.message')}
          action={{
            label: t('library.favorites.empty.action'),
            onPress: () => navigation.navigate('MoodPicker'),
          }}
        />
      ) : (
        <TextList
          textIds={textIds}
          renderTrailing={textId => (
            <IconButton
              filled
              icon="heart"
              color="accent"
              label={t('library.favorites.remove')}
              onPress={() => handleUnfavorite(textId)}
            />
          )}
        />
      )}
    </Screen>
  );
}
