import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
  TimeUnit,
  TriggerType,
} from '@notifee/react-native';

import type { Notifications, RepeatingNotification } from '@/services/notifications';
import type { PermissionStatus } from '@/services/permission';
import { COLORS } from '@/theme/colors';

import { observeNotificationPresses } from './notificationPresses';

const ANDROID_CHANNEL = { id: 'reminder', name: 'Reminder' };

async function readPermissionStatus(settings: NotificationSettings): Promise<PermissionStatus> {
  if (settings.authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'denied';
  // Android can block the channel while the app's permission stays granted.
  return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) ? 'denied' : 'granted';
}

async function getPermission(): Promise<PermissionStatus> {
  return readPermissionStatus(await notifee.getNotificationSettings());
}

async function requestPermission(): Promise<PermissionStatus> {
  return readPermissionStatus(await notifee.requestPermission({ badge: false, carPlay: false }));
}

function cancelNotification(id: string): Promise<void> {
  return notifee.cancelNotification(id);
}

async function scheduleRepeating({
  id,
  title,
  body,
  intervalDays,
}: RepeatingNotification): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  // On Android, a trigger that reuses a pending id keeps the original start time.
  await cancelNotification(id);
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: ANDROID_CHANNEL.id,
        smallIcon: 'ic_notification',
        color: COLORS.light.accent,
        // Without a press action, a press does not open the app.
        pressAction: { id: 'default' },
      },
    },
    { type: TriggerType.INTERVAL, interval: intervalDays, timeUnit: TimeUnit.DAYS },
  );
}

/** Call once, outside React: Android can deliver a press before any component mounts. */
export function createNotifications(): Notifications {
  return {
    getPermission,
    requestPermission,
    scheduleRepeating,
    cancel: cancelNotification,
    subscribeToPresses: observeNotificationPresses(),
  };
}
