import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useIsLargeText } from '../../components/ui/fontScale';
import { IconButton } from '../../components/ui/IconButton';
import { useBottomInset } from '../../components/ui/Screen';
import {
  decrementCount,
  incrementCount,
  resetCount,
} from '../../dhikr/counter';
import { getProgress } from '../../dhikr/progress';
import type { DhikrSet } from '../../dhikr/sets';
import { useAppDispatch } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { PhrasePanel } from './PhrasePanel';
import { StepIndicator } from './StepIndicator';
import { TapArea } from './TapArea';
import { useDhikrCount } from './useDhikrCount';

export function Counter({ set }: { set: DhikrSet }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const count = useDhikrCount(set);
  const progress = getProgress(set, count);
  // Large labels would take the height that the phrase needs.
  const ActionButton = useIsLargeText() ? IconButton : PlainButton;

  function handleReset(): void {
    setIsConfirmingReset(false);
    dispatch(resetCount(set));
  }

  return (
    <View style={[styles.counter, { paddingBottom: bottomInset }]}>
      {set.kind === 'fixed' && set.steps.length > 1 && (
        <StepIndicator
          stepIndex={progress.stepIndex}
          stepCount={set.steps.length}
        />
      )}
      {progress.phrase && (
        <PhrasePanel key={progress.phrase.id} phrase={progress.phrase} />
      )}
      <TapArea
        progress={progress}
        onTap={() => dispatch(incrementCount(set))}
      />
      <View style={styles.actions}>
        <ActionButton
          icon="minus"
          label={t('dhikr.undo')}
          disabled={count === 0}
          onPress={() => dispatch(decrementCount(set))}
        />
        <ActionButton
          icon="refresh"
          label={t(
            progress.isFinished ? 'dhikr.restart' : 'dhikr.reset.action',
          )}
          disabled={count === 0}
          onPress={
            progress.isFinished ? handleReset : () => setIsConfirmingReset(true)
          }
        />
      </View>
      <ConfirmSheet
        visible={isConfirmingReset}
        title={t('dhikr.reset.title')}
        message={t('dhikr.reset.message', { total: count })}
        confirmLabel={t('dhikr.reset.action')}
        destructive
        onConfirm={handleReset}
        onClose={() => setIsConfirmingReset(false)}
      />
    </View>
  );
}

function PlainButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button variant="plain" {...props} />;
}

const styles = StyleSheet.create({
  counter: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    padding: SPACING.sm,
  },
});
