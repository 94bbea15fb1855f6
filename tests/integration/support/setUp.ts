import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

import { resetAppState } from './lifecycle';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

const consoleMessages: string[] = [];

beforeEach(() => {
  // The app runs on real timers and sockets, so React schedules its updates as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setTimeZone('UTC');
  resetAppState();
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  setTimeZone('UTC');
  expect(consoleMessages.splice(0)).toEqual([]);
});
