import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const MIN_SWIPE_DISTANCE = 56;

interface SwipeAreaProps {
  /** A swipe to the left steps forward. */
  onStep: (direction: -1 | 1) => void;
  children: ReactNode;
}

/** A shortcut for a `Pager`'s buttons. Vertical scrolling wins over it. */
export function SwipeArea({ onStep, children }: SwipeAreaProps): ReactElement {
  const gesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-20, 20],
    failOffsetY: [-14, 14],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onStep(translationX < 0 ? 1 : -1);
      }
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
