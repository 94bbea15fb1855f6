import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function resetAppState() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export async function pressAndroidBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Sets the time zone and the local time. The clock keeps running, and timers stay real. */
export function setLocalTime(localDateTime: string, timeZone = 'UTC') {
  setTimeZone(timeZone);
  jest.useFakeTimers({
    now: new Date(localDateTime),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}
