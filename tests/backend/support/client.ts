import { deleteApp, getApps } from 'firebase/app';

import type { AuthModule } from '@/api/firebase/connection';
import { createFirebaseServices } from '@/api/firebase/services';

import {
  EMULATORS,
  getAuthEmulatorUrl,
  getEmulatorSettings,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../../../dev/firebase/addresses';

const RATE_LIMITS_URL = `http://${LOOPBACK_HOST}:${EMULATORS.firestore.port}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents/rateLimits`;

/** The phone's key-value storage. It survives `launchApp`, and is cleared between tests. */
export const storedItems = new Map<string, string>();

export function createPersistence({ getReactNativePersistence }: AuthModule) {
  return getReactNativePersistence({
    getItem: async (key) => storedItems.get(key) ?? null,
    setItem: async (key, value) => void storedItems.set(key, value),
    removeItem: async (key) => void storedItems.delete(key),
  });
}

export async function terminateApp(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}

/** Returns the release services, pointed at the emulators, as after a cold start. */
export async function launchApp() {
  await terminateApp();
  return createFirebaseServices({
    settings: getEmulatorSettings(LOOPBACK_HOST),
    createPersistence,
    configureAuth: (auth, { connectAuthEmulator }) =>
      connectAuthEmulator(auth, getAuthEmulatorUrl(LOOPBACK_HOST), { disableWarnings: true }),
  });
}

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await terminateApp();
  storedItems.clear();
  await fetch(RATE_LIMITS_URL, { method: 'DELETE' });
});
