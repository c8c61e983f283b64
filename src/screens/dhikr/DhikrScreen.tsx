import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { Screen } from '../../components/ui/Screen';
import { selectIsFreeCountInProgress } from '../../dhikr/counter';
import { findPhraseSet, FREE_SET, getAfterPrayerSet } from '../../dhikr/sets';
import { selectBundle } from '../../library/selectors';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../state/hooks';
import { GUTTER } from '../../theme/tokens';
import { Counter } from './Counter';

export function DhikrScreen({
  route,
}: StackScreenProps<'Dhikr'>): ReactElement {
  const { t } = useTranslation();
  const bundle = useAppSelector(selectBundle);
  const isFreeCountInProgress = useAppSelector(selectIsFreeCountInProgress);
  const [isFreeCount, setIsFreeCount] = useState(isFreeCountInProgress);
  const phraseId = route.params?.phraseId;
  const phraseSet = useMemo(
    () =>
      phraseId === undefined ? undefined : findPhraseSet(bundle, phraseId),
    [bundle, phraseId],
  );
  const afterPrayerSet = useMemo(() => getAfterPrayerSet(bundle), [bundle]);
  const set = phraseSet ?? (isFreeCount ? FREE_SET : afterPrayerSet);
  return (
    <Screen title={t('dhikr.title')} scrollable={false}>
      {!phraseSet && (
        <View style={styles.modes}>
          <ChipGroup label={t('dhikr.mode.label')}>
            <Chip
              label={t('dhikr.mode.afterPrayer')}
              checked={!isFreeCount}
              onPress={() => setIsFreeCount(false)}
            />
            <Chip
              label={t('dhikr.mode.free')}
              checked={isFreeCount}
              onPress={() => setIsFreeCount(true)}
            />
          </ChipGroup>
        </View>
      )}
      <Counter key={set.id} set={set} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: GUTTER },
});
