import notifee, { AuthorizationStatus, TimeUnit, TriggerType } from '@notifee/react-native';
import { existsSync } from 'node:fs';

import { createNotifications } from '@/device/notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const notifeeMock = jest.mocked(notifee);
const reminder = {
  id: 'reminder',
  title: 'Lastleaf',
  body: 'Did a book end recently?',
  intervalDays: 14,
};

async function scheduleReminder() {
  await createNotifications().scheduleRepeating(reminder);
  const [notification, trigger] = notifeeMock.createTriggerNotification.mock.calls[0];
  return { notification, trigger };
}

async function buildSettings(authorizationStatus: AuthorizationStatus) {
  return { ...(await notifee.getNotificationSettings()), authorizationStatus };
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
] as const)('with the status %s', (statusName, expected) => {
  const status = AuthorizationStatus[statusName];

  it(`resolves getPermission to ${expected}`, async () => {
    notifeeMock.getNotificationSettings.mockResolvedValueOnce(await buildSettings(status));

    expect(await createNotifications().getPermission()).toBe(expected);
  });

  it(`resolves requestPermission to ${expected}`, async () => {
    notifeeMock.requestPermission.mockResolvedValueOnce(await buildSettings(status));

    expect(await createNotifications().requestPermission()).toBe(expected);
  });
});

it('treats a blocked channel as a denied permission', async () => {
  const settings = await buildSettings(AuthorizationStatus.AUTHORIZED);
  notifeeMock.getNotificationSettings.mockResolvedValueOnce(settings);
  notifeeMock.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createNotifications().getPermission()).toBe('denied');
});

it('cancels a notification by id', async () => {
  await createNotifications().cancel(reminder.id);

  expect(notifee.cancelNotification).toHaveBeenCalledWith(reminder.id);
});

describe('scheduleRepeating', () => {
  it('passes the id and text', async () => {
    const { notification } = await scheduleReminder();

    expect(notification).toMatchObject({
      id: reminder.id,
      title: reminder.title,
      body: reminder.body,
    });
  });

  it('creates an interval trigger in days', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger).toEqual({ type: TriggerType.INTERVAL, interval: 14, timeUnit: TimeUnit.DAYS });
  });

  it('cancels the pending trigger before it creates the new one', async () => {
    await scheduleReminder();

    const [cancelOrder] = notifeeMock.cancelNotification.mock.invocationCallOrder;
    const [createOrder] = notifeeMock.createTriggerNotification.mock.invocationCallOrder;
    expect(cancelOrder).toBeLessThan(createOrder);
  });

  it('creates the Android channel that the notification uses', async () => {
    const { notification } = await scheduleReminder();

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: notification.android?.channelId,
      name: 'Reminder',
    });
  });

  it('sets the press action that opens the app on Android', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android?.pressAction).toEqual({ id: 'default' });
  });

  it('names a small icon that the Android project contains', async () => {
    const { notification } = await scheduleReminder();

    const iconPath = `android/app/src/main/res/drawable/${notification.android?.smallIcon}.xml`;
    expect(existsSync(iconPath)).toBe(true);
  });
});
