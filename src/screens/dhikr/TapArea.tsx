import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { DhikrProgress } from '../../dhikr/progress';
import { GUTTER, SPACING } from '../../theme/tokens';
import { Ring } from './Ring';

const MIN_HEIGHT = 160;
const MAX_RING_SIZE = 290;
const MIN_LARGE_RING_SIZE = 190;

interface TapAreaProps {
  progress: DhikrProgress;
  onTap: () => void;
}

/** Must stay outside any scroll view, which would cancel a tap that slides. */
export function TapArea({ progress, onTap }: TapAreaProps): ReactElement {
  const { t } = useTranslation();
  const [ringSize, setRingSize] = useState(0);
  const { phraseCount, phraseTarget, ringFraction, isFinished } = progress;
  const spokenCount =
    phraseTarget === undefined
      ? t('dhikr.spokenCount', { number: phraseCount })
      : t('dhikr.spokenCountWithTarget', {
          number: phraseCount,
          target: phraseTarget,
        });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setRingSize(Math.min(layout.width, layout.height, MAX_RING_SIZE));
  }

  // `onPress` fires once for overlapping fingers, so each lifted finger is counted here.
  function handleTouchEnd(event: GestureResponderEvent): void {
    event.preventDefault();
    Array.from(event.nativeEvent.changedTouches).forEach(() => onTap());
  }

  // Counts presses without a touch: from a screen reader, a keyboard or a mouse.
  function handlePress(event: GestureResponderEvent): void {
    if (!event.nativeEvent?.changedTouches) {
      onTap();
    }
  }

  return (
    <Touchable
      aria-label={isFinished ? t('dhikr.finished') : spokenCount}
      aria-live="polite"
      android_disableSound
      onTouchEnd={handleTouchEnd}
      onPress={handlePress}
      style={styles.area}
    >
      <View onLayout={handleLayout} style={styles.ringSlot}>
        {ringSize > 0 && (
          <Ring size={ringSize} fraction={ringFraction}>
            {isFinished ? (
              <Icon name="check" size={ringSize / 3} color="accent" />
            ) : (
              <Text
                variant={
                  ringSize >= MIN_LARGE_RING_SIZE ? 'display' : 'largeTitle'
                }
                tabular
              >
                {phraseCount}
              </Text>
            )}
            {phraseTarget !== undefined && !isFinished && (
              <Text
                variant="callout"
                color="secondaryText"
                maxScale={1.2}
                tabular
              >
                {t('dhikr.target', { target: phraseTarget })}
              </Text>
            )}
          </Ring>
        )}
      </View>
      <Text
        variant="callout"
        weight={isFinished ? '600' : '400'}
        color={isFinished ? 'accent' : 'secondaryText'}
        align="center"
        maxScale={1.3}
      >
        {t(isFinished ? 'dhikr.finished' : 'dhikr.tapHint')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_HEIGHT,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    // One touch target: iOS repeats an event for each child that a finger is on.
    pointerEvents: 'box-only',
  },
  ringSlot: {
    flex: 1,
    maxHeight: MAX_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
