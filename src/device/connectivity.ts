import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/system';

async function isOnline(): Promise<boolean> {
  // NetInfo.fetch returns a cached state, which is stale after a change while iOS suspends the app.
  const { isConnected } = await NetInfo.refresh();
  return isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server on iOS. With polling off, isInternetReachable is
  // always false there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { isOnline };
}
