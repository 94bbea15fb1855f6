import { DeviceEventEmitter } from 'react-native';

import { softKeyboard } from '@/device/softKeyboard';

// The real controller and event emitter, without the components that need Reanimated.
jest.mock('react-native-keyboard-controller', () => {
  jest.requireActual('react-native').NativeModules.KeyboardController = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return {
    ...jest.requireActual('react-native-keyboard-controller/src/bindings'),
    ...jest.requireActual('react-native-keyboard-controller/src/module'),
  };
});

function showAndHideKeyboard() {
  for (const phase of ['WillShow', 'DidShow', 'WillHide', 'DidHide']) {
    DeviceEventEmitter.emit(`KeyboardController::keyboard${phase}`, {});
  }
}

it('notifies a listener after each change of isVisible', () => {
  const visibilityValues: boolean[] = [];
  const unsubscribe = softKeyboard.subscribe(() => visibilityValues.push(softKeyboard.isVisible()));

  showAndHideKeyboard();
  unsubscribe();

  expect(visibilityValues).toEqual([true, false]);
});

it('does not call an unsubscribed listener', () => {
  const listener = jest.fn();
  const unsubscribe = softKeyboard.subscribe(listener);
  unsubscribe();

  showAndHideKeyboard();

  expect(listener).not.toHaveBeenCalled();
});
