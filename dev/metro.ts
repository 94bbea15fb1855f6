import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { METRO_PORT, PREVIEW_URL } from './addresses';

const POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 120_000;

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Disables Bonjour and DHCP discovery.
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_FOLDER: 'dev/public',
};

export function spawnMetro(): ChildProcess {
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(METRO_PORT)],
    {
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

/** Resolves once Metro has built the preview's bundle, so that the first page load is fast. */
export async function buildPreviewBundle(): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const [request] = await Promise.allSettled([
      fetch(`${PREVIEW_URL}dev/browser.bundle?platform=web`),
    ]);
    if (request.status === 'fulfilled') {
      const body = await request.value.text();
      if (request.value.ok) return;
      throw new Error(`The preview bundle failed with status=${request.value.status}: ${body}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Metro did not respond on port=${METRO_PORT} within timeoutMs=${STARTUP_TIMEOUT_MS}`,
  );
}
