import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { systemInterface } from '@/device/systemInterface';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades out the splash screen', async () => {
  await systemInterface.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

it('opens the system settings', async () => {
  await systemInterface.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s preference as the %s color scheme', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemInterface.setAppearance(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
