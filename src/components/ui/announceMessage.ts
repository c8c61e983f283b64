import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` through the screen reader. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without the queue, a focus change cuts the announcement off.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
