import { keyValueStorage } from '@/device/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('returns a stored value', async () => {
  await keyValueStorage.setItem('settings', '{}');

  expect(await keyValueStorage.getItem('settings')).toBe('{}');
});

it('returns null for a removed key', async () => {
  await keyValueStorage.setItem('settings', '{}');

  await keyValueStorage.removeItem('settings');

  expect(await keyValueStorage.getItem('settings')).toBeNull();
});
