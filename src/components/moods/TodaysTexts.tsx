import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsJournalLocked } from '../../journal/lock';
import { selectMoods } from '../../library/selectors';
import { selectTodaysTexts } from '../../moods/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { TextRow } from '../library/TextRow';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 20;

/** The texts drawn today; reopening one costs no draw. Renders nothing if there are none. */
export function TodaysTexts(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const moods = useAppSelector(selectMoods);
  const todaysTexts = useAppSelector(selectTodaysTexts);
  const isLocked = useAppSelector(selectIsJournalLocked);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (todaysTexts.length === 0) {
    return null;
  }
  return (
    <Group title={t('moods.todaysTexts.title')}>
      {todaysTexts.slice(0, rowCount).map(({ text, moodId: pickedMoodId }) => {
        // The lock covers picked moods, which the Message screen would also show.
        const moodId = isLocked ? undefined : pickedMoodId;
        return (
          <TextRow
            key={text.id}
            text={text}
            caption={moods.find(mood => mood.id === moodId)?.labels[language]}
            onPress={() =>
              navigation.navigate('Message', { textId: text.id, moodId })
            }
          />
        );
      })}
      {todaysTexts.length > rowCount && (
        <Button
          variant="plain"
          label={t('moods.todaysTexts.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Group>
  );
}
