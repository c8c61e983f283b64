import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { LockedText } from '../../components/library/LockedText';
import { QuoteCard } from '../../components/library/QuoteCard';
import { useLibraryText } from '../../components/library/useLibraryText';
import { LastTimeCard } from '../../components/lookingBack/LastTimeCard';
import { announceMessage } from '../../components/ui/announceMessage';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { selectIsTextLocked } from '../../library/access';
import { selectCitation, selectMoodById } from '../../library/selectors';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../state/hooks';
import { AnotherButton } from './AnotherButton';
import { MessageActions } from './MessageActions';
import { MoodFollowUps } from './MoodFollowUps';
import { MoodTags } from './MoodTags';

export function MessageScreen({
  navigation,
  route,
}: StackScreenProps<'Message'>): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const text = useLibraryText(route.params.textId);
  const mood = useAppSelector(state =>
    selectMoodById(state, route.params.moodId),
  );
  const isLocked = useAppSelector(
    state => text !== undefined && selectIsTextLocked(state, text),
  );
  const citation = useAppSelector(state =>
    text ? selectCitation(state, text.source) : '',
  );

  function showText(textId: string): void {
    navigation.setParams({ textId });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    announceMessage(t('moods.message.announcement'));
  }

  if (!text) {
    return (
      <Screen title={t('library.search.title')}>
        <EmptyState
          icon="book"
          title={t('library.missing.title')}
          message={t('library.missing.message')}
          action={{
            label: t('library.search.open'),
            onPress: () => navigation.replace('LibrarySearch'),
          }}
        />
      </Screen>
    );
  }
  if (isLocked) {
    return (
      <Screen title={t(`library.kinds.${text.kind}`)}>
        <LockedText title={citation} />
      </Screen>
    );
  }
  return (
    <Screen
      title={citation}
      scrollRef={scrollRef}
      footer={
        <>
          <MessageActions textId={text.id} moodId={mood?.id} />
          {mood && (
            <AnotherButton
              moodId={mood.id}
              currentTextId={text.id}
              onDrawn={showText}
            />
          )}
        </>
      }
    >
      <MoodTags moodIds={mood ? [mood.id] : text.moodIds} />
      <QuoteCard quote={text} size="large" />
      {mood && <MoodFollowUps mood={mood} />}
      {mood && <LastTimeCard moodId={mood.id} textId={text.id} />}
    </Screen>
  );
}
