import type { Notifications, RepeatingNotification } from '@/services/notifications';
import type { PermissionStatus } from '@/services/permission';

import type { ConditionsStore } from './conditions';

export interface FakeNotifications extends Notifications {
  /** Keyed by notification id. */
  pending: Map<string, RepeatingNotification & { scheduledAt: Date }>;
  pressNotification: () => void;
}

export function createFakeNotifications(conditions: ConditionsStore): FakeNotifications {
  const pending: FakeNotifications['pending'] = new Map();
  let pressListener: (() => void) | undefined;
  let hasUndeliveredPress = false;

  function getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(conditions.getState().notificationPermission);
  }

  function pressNotification(): void {
    hasUndeliveredPress = pressListener === undefined;
    pressListener?.();
  }

  return {
    pending,
    pressNotification,
    getPermission,
    requestPermission: getPermission,
    scheduleRepeating: (notification) => {
      pending.set(notification.id, { ...notification, scheduledAt: new Date() });
      return Promise.resolve();
    },
    cancel: (id) => {
      pending.delete(id);
      return Promise.resolve();
    },
    subscribeToPresses: (listener) => {
      pressListener = listener;
      if (hasUndeliveredPress) pressNotification();
      return () => (pressListener = undefined);
    },
  };
}
