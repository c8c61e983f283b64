import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TalkToSomeoneRow } from '../../components/moods/TalkToSomeoneRow';
import { TodaysTexts } from '../../components/moods/TodaysTexts';
import { Group } from '../../components/ui/Group';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { selectTodaysTexts } from '../../moods/selectors';
import { useAppSelector } from '../../state/hooks';

/** What stays free at a draw limit. The texts start collapsed, to keep the prices in view. */
export function DrawLimitOptions(): ReactElement {
  const { t } = useTranslation();
  const textCount = useAppSelector(state => selectTodaysTexts(state).length);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {isExpanded && <TodaysTexts />}
      <Group>
        {!isExpanded && textCount > 0 && (
          <Row
            icon="book"
            title={t('moods.todaysTexts.title')}
            value={String(textCount)}
            trailing={
              <Icon name="chevronDown" size={16} color="secondaryText" />
            }
            onPress={() => setIsExpanded(true)}
          />
        )}
        <TalkToSomeoneRow />
      </Group>
    </>
  );
}
