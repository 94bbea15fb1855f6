import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from '@/lib/dates';
import type { Notifications, RepeatingNotification } from '@/services/notifications';
import type { SettingsStore } from '@/state/settings';

const REMINDER: RepeatingNotification = {
  id: 'book-reminder',
  title: 'Did a book end recently?',
  body: 'Keep its last line while you still remember how it felt.',
  intervalDays: 14,
};

export interface ReminderDependencies {
  notifications: Notifications;
  settingsStore: SettingsStore;
}

/** The system repeats the notification without waking the app, so the next date is computed. */
export function getNextReminderDate(startedAt: Instant, now: Date = new Date()): Date {
  const intervalMs = REMINDER.intervalDays * millisecondsInDay;
  const startMs = Date.parse(startedAt);
  const deliveryCount = Math.max(0, Math.floor((now.getTime() - startMs) / intervalMs));
  return new Date(startMs + (deliveryCount + 1) * intervalMs);
}

async function scheduleReminder({
  notifications,
  settingsStore,
}: ReminderDependencies): Promise<void> {
  try {
    await notifications.scheduleRepeating(REMINDER);
  } catch (error) {
    // Scheduling cancels the previous notification first, so none is pending now.
    settingsStore.setState({ reminderStartedAt: null });
    throw error;
  }
  settingsStore.setState({ reminderStartedAt: new Date().toISOString() });
}

export async function enableReminder(dependencies: ReminderDependencies): Promise<void> {
  const permission = await dependencies.notifications.requestPermission();
  dependencies.settingsStore.setState({ isReminderBlocked: permission === 'denied' });
  if (permission === 'granted') await scheduleReminder(dependencies);
}

export async function disableReminder({
  notifications,
  settingsStore,
}: ReminderDependencies): Promise<void> {
  await notifications.cancel(REMINDER.id);
  settingsStore.setState({ reminderStartedAt: null, isReminderBlocked: false });
}

/** Restarts the interval of an enabled reminder. It never enables a disabled one. */
export async function restartReminder(dependencies: ReminderDependencies): Promise<void> {
  if (dependencies.settingsStore.getState().reminderStartedAt === null) return;
  await scheduleReminder(dependencies);
}

/** Applies a permission change that the reader made in the system settings. */
export async function syncReminderPermission(dependencies: ReminderDependencies): Promise<void> {
  const { notifications, settingsStore } = dependencies;
  const { reminderStartedAt, isReminderBlocked } = settingsStore.getState();
  if (reminderStartedAt === null && !isReminderBlocked) return;

  const isDenied = (await notifications.getPermission()) === 'denied';
  if (isDenied && reminderStartedAt !== null) await disableReminder(dependencies);
  settingsStore.setState({ isReminderBlocked: isDenied });
}
