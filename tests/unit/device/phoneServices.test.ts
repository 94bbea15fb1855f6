import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFirebaseServices } from '@/api/firebase/services';
import { createPhoneServices } from '@/device/phoneServices';

import { version } from '../../../package.json';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-keyboard-controller', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

const fetchMock = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
globalThis.fetch = fetchMock;

const createAccountServices = jest.fn((createPersistence) =>
  createFirebaseServices({ settings: null, createPersistence }),
);

async function recordLookupRequest() {
  const { openLibrary } = createPhoneServices(createAccountServices);
  await Promise.allSettled([openLibrary.searchByTitle({ title: 'Emma' })]);
  const [url, { headers }] = fetchMock.mock.calls[0];
  return { url: String(url), headers };
}

afterEach(() => {
  jest.clearAllMocks();
  delete process.env.EXPO_PUBLIC_CONTACT_EMAIL;
});

it('sends no request at launch', () => {
  createPhoneServices(createAccountServices);

  expect(fetchMock).not.toHaveBeenCalled();
});

it('registers the background notification handler before any component mounts', () => {
  createPhoneServices(createAccountServices);

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('persists the Firebase session in AsyncStorage', () => {
  const getReactNativePersistence = jest.fn();
  createPhoneServices(createAccountServices);
  const [createPersistence] = createAccountServices.mock.calls[0];

  createPersistence({ getReactNativePersistence });

  expect(getReactNativePersistence).toHaveBeenCalledWith(AsyncStorage);
});

it('addresses lookups to the live Open Library', async () => {
  const { url } = await recordLookupRequest();

  expect(url).toContain('https://openlibrary.org/search.json?');
});

it.each([
  ['', `Lastleaf/${version}`],
  ['team@example.com', `Lastleaf/${version} (team@example.com)`],
])('builds the User-Agent from the contact address "%s"', async (contactEmail, expected) => {
  process.env.EXPO_PUBLIC_CONTACT_EMAIL = contactEmail;

  const { headers } = await recordLookupRequest();

  expect(headers).toMatchObject({ 'User-Agent': expected });
});
