import type { PermissionSource } from './permission';

export interface RepeatingNotification {
  id: string;
  title: string;
  body: string;
  /** The delay before the first delivery, and between deliveries. */
  intervalDays: number;
}

export interface Notifications extends PermissionSource {
  /** Replaces a pending notification with the same id and restarts its interval. */
  scheduleRepeating: (notification: RepeatingNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /**
   * Calls `listener` once per press. A press from before the subscription, such as the one that
   * launched the app, is delivered on subscription. Returns the unsubscribe function.
   */
  subscribeToPresses: (listener: () => void) => () => void;
}
