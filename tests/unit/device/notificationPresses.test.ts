import notifee, { EventType } from '@notifee/react-native';

import { observeNotificationPresses } from '@/device/notificationPresses';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.useFakeTimers();

const ONE_MINUTE_MS = 60_000;
const notifeeMock = jest.mocked(notifee);
const detail = { notification: { id: 'reminder' }, pressAction: { id: 'default' } };
const listener = jest.fn();

async function startObserver({ isLaunchedByPress = false } = {}) {
  notifeeMock.getInitialNotification.mockResolvedValue(isLaunchedByPress ? detail : null);
  const subscribe = observeNotificationPresses();
  await jest.runAllTimersAsync();
  return subscribe;
}

function emitForegroundEvent(type: EventType) {
  const [handleEvent] = notifeeMock.onForegroundEvent.mock.calls[0];
  handleEvent({ type, detail });
}

async function emitBackgroundEvent(type: EventType) {
  const [handleEvent] = notifeeMock.onBackgroundEvent.mock.calls[0];
  await handleEvent({ type, detail });
}

beforeEach(() => jest.clearAllMocks());

it('reports nothing after a normal launch', async () => {
  const subscribe = await startObserver();

  subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('reports the press that launched the app on subscription', async () => {
  const subscribe = await startObserver({ isLaunchedByPress: true });

  subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat the launch press for a later subscription', async () => {
  const subscribe = await startObserver({ isLaunchedByPress: true });
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();

  subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('reports a press in the %s', async (_appState, emitEvent) => {
  const subscribe = await startObserver();
  subscribe(listener);

  await emitEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a press event from before the subscription', async () => {
  const subscribe = await startObserver();
  await emitBackgroundEvent(EventType.PRESS);

  subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('deduplicates the initial notification and its press event', async () => {
  const subscribe = await startObserver({ isLaunchedByPress: true });
  subscribe(listener);

  emitForegroundEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a later press of the same notification id', async () => {
  const subscribe = await startObserver({ isLaunchedByPress: true });
  subscribe(listener);
  jest.advanceTimersByTime(ONE_MINUTE_MS);

  emitForegroundEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each(['DELIVERED', 'DISMISSED', 'TRIGGER_NOTIFICATION_CREATED'] as const)(
  'ignores a %s event',
  async (typeName) => {
    const subscribe = await startObserver();
    subscribe(listener);

    emitForegroundEvent(EventType[typeName]);

    expect(listener).not.toHaveBeenCalled();
  },
);

it('does not call an unsubscribed listener', async () => {
  const subscribe = await startObserver();
  const unsubscribe = subscribe(listener);
  unsubscribe();

  emitForegroundEvent(EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});
