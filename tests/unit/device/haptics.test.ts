import { notificationAsync } from 'expo-haptics';

import { haptics } from '@/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it('plays the success feedback', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
