import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsJournalLocked, unlockJournal } from '../../journal/lock';
import {
  loadMoodHistory,
  selectHasMoodHistory,
  selectLastTime,
  type LastTime,
} from '../../lookingBack/lastTime';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';
import { EntryRow } from '../journal/EntryRow';
import { LinkedTextRow } from '../journal/LinkedTextRow';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

/** Longer than the screen transition, so that loading never delays the message. */
const LOAD_DELAY_MS = 500;

interface LastTimeCardProps {
  moodId: string;
  /** The text on screen. */
  textId: string;
}

/** Offers what the user saved or wrote the last time they picked `moodId`. */
export function LastTimeCard({
  moodId,
  textId,
}: LastTimeCardProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isLoaded, setIsLoaded] = useState(false);
  const [wasUnlockedHere, setWasUnlockedHere] = useState(false);
  const isLocked = useAppSelector(selectIsJournalLocked);
  const hasHistory = useAppSelector(
    state => isLoaded && selectHasMoodHistory(state),
  );
  const lastTime = useAppSelector(state =>
    isLoaded ? selectLastTime(state, moodId, textId) : null,
  );

  useEffect(() => {
    const timer = setTimeout(async () => {
      await dispatch(loadMoodHistory());
      setIsLoaded(true);
    }, LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);

  if (!hasHistory) {
    return null;
  }
  // The same row shows for every mood, so that it reveals none of them.
  if (isLocked) {
    return (
      <Group>
        <Row
          icon="lock"
          title={t('lookingBack.title')}
          subtitle={t('lookingBack.lastTime.locked')}
          onPress={() => dispatch(unlockJournal()).then(setWasUnlockedHere)}
        />
      </Group>
    );
  }
  if (lastTime) {
    return <LastTimeGroup key={lastTime.entry?.id} {...lastTime} />;
  }
  return wasUnlockedHere ? (
    <Group>
      <Row
        icon="history"
        title={t('lookingBack.title')}
        subtitle={t('lookingBack.lastTime.empty')}
      />
    </Group>
  ) : null;
}

function LastTimeGroup({ date, savedTextId, entry }: LastTime): ReactElement {
  const { t } = useTranslation();
  const locale = useAppSelector(selectFormatLocale);
  const [isEntryVisible, setIsEntryVisible] = useState(false);
  return (
    <Group
      title={t('lookingBack.lastTime.title', {
        date: formatDate(date, 'long', locale),
      })}
    >
      {entry && isEntryVisible && <EntryRow entry={entry} />}
      {entry && !isEntryVisible && (
        <Row
          icon="journal"
          title={t('lookingBack.lastTime.showEntry')}
          trailing={<Icon name="chevronDown" size={16} color="secondaryText" />}
          onPress={() => setIsEntryVisible(true)}
        />
      )}
      {savedTextId !== undefined && (
        <LinkedTextRow
          textId={savedTextId}
          caption={t('lookingBack.lastTime.savedText')}
        />
      )}
    </Group>
  );
}
