import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '@/device/connectivity';

const mockRefresh = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: () => mockRefresh(),
}));

it('disables reachability polling', () => {
  createConnectivity();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])(
  'resolves isOnline to $expected when isConnected is $isConnected',
  async ({ isConnected, expected }) => {
    mockRefresh.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await createConnectivity().isOnline()).toBe(expected);
  },
);
