import notifee, { type Event, EventType } from '@notifee/react-native';

import type { Notifications } from '@/services/notifications';

/**
 * Notifee can report the press that launches the app twice: as an event and as the initial
 * notification. Every delivery of a repeating notification has the same id, so only the time
 * distinguishes a duplicate from a new press.
 */
const DEDUPLICATION_WINDOW_MS = 10_000;

/** Registers Notifee's handlers and returns the function that subscribes to presses. */
export function observeNotificationPresses(): Notifications['subscribeToPresses'] {
  const listeners = new Set<() => void>();
  let hasPendingPress = false;
  let lastPressTimeMs = -Infinity;

  function dispatchPress(): void {
    hasPendingPress = listeners.size === 0;
    listeners.forEach((listener) => listener());
  }

  function handlePress(): void {
    if (Math.abs(Date.now() - lastPressTimeMs) < DEDUPLICATION_WINDOW_MS) return;
    lastPressTimeMs = Date.now();
    dispatchPress();
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) handlePress();
  }

  function subscribeToPresses(listener: () => void): () => void {
    listeners.add(listener);
    if (hasPendingPress) dispatchPress();
    return () => {
      listeners.delete(listener);
    };
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  void notifee.getInitialNotification().then((initialNotification) => {
    if (initialNotification) handlePress();
  });

  return subscribeToPresses;
}
