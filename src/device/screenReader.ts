import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/screenReader';

export const screenReader: ScreenReader = {
  // Without these options, the screen change that often follows interrupts VoiceOver.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
      priority: 'high',
    }),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
