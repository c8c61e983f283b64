import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The system answers asynchronously. Starting from its last answer spares a second render. */
let wasReduced = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(wasReduced);
  useEffect(() => {
    function handleChange(isEnabled: boolean): void {
      wasReduced = isEnabled;
      setIsReduced(isEnabled);
    }

    AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      handleChange,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
