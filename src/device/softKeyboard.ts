import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import type { SoftKeyboard } from '@/services/softKeyboard';

// KeyboardController.isVisible changes on these events, in listeners that it adds at import.
const VISIBILITY_EVENTS = ['keyboardWillShow', 'keyboardDidHide'] as const;

export const softKeyboard: SoftKeyboard = {
  isVisible: () => KeyboardController.isVisible(),
  subscribe: (listener) => {
    const subscriptions = VISIBILITY_EVENTS.map((name) =>
      KeyboardEvents.addListener(name, listener),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
