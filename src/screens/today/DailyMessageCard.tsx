import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuoteCard } from '../../components/library/QuoteCard';
import { useFavorite } from '../../components/library/useFavorite';
import { IconButton } from '../../components/ui/IconButton';
import { selectDailyMessage } from '../../library/dailyMessage';
import { useAppSelector } from '../../state/hooks';

export function DailyMessageCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useAppSelector(selectDailyMessage);
  const { isFavorite, actionLabel, toggleFavorite } = useFavorite(text.id);
  return (
    <QuoteCard
      quote={text}
      title={t('library.dailyMessage')}
      actions={
        <>
          <IconButton
            icon="heart"
            color="accent"
            filled={isFavorite}
            label={actionLabel}
            onPress={toggleFavorite}
          />
          <IconButton
            icon="share"
            color="accent"
            label={t('library.actions.share')}
            onPress={() =>
              navigation.navigate('ShareComposer', { textId: text.id })
            }
          />
        </>
      }
    />
  );
}
