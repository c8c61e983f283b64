import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchButton } from '../../components/library/SearchButton';
import { TodaysTexts } from '../../components/moods/TodaysTexts';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { MoodGrid } from './MoodGrid';
import { RemainingDraws } from './RemainingDraws';

export function MoodPickerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('moods.picker.title')} headerActions={<SearchButton />}>
      <Text variant="callout" color="secondaryText" align="center">
        {t('moods.picker.hint')}
      </Text>
      <MoodGrid />
      <RemainingDraws />
      <TodaysTexts />
    </Screen>
  );
}
