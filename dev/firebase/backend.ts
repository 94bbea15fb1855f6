import type { Router } from 'express';

import { createEmulatorAdmin } from './admin';
import { spawnEmulators, type Emulators } from './emulators';
import { buildFunctions, warmUpFunctions, writeFunctionSettings } from './functionsSetup';
import { LOG_PATH } from './paths';
import { checkPrerequisites } from './prerequisites';
import { createBackendRouter } from './router';
import { seedTestLogins } from './seed';
import { createSmtpServer } from './smtpServer';

const STARTUP_TIMEOUT_MS = 300_000;

/** All local requests count as one caller. */
const LOCAL_CALLER_CODES_PER_HOUR = 1_000;

interface BackendOptions {
  callerCodesPerHour?: number;
}

export interface Backend {
  /** Serves GET /status, GET /inbox and POST /purchases. */
  router: Router;
  /** Rejects if startup fails or `stop` interrupts it; nothing is left running in either case. */
  ready: Promise<void>;
  stop: () => Promise<void>;
}

/** Starts the SMTP server and the Auth, Firestore and Functions emulators in the background. */
export function startBackend({
  callerCodesPerHour = LOCAL_CALLER_CODES_PER_HOUR,
}: BackendOptions = {}): Backend {
  const admin = createEmulatorAdmin();
  const smtpServer = createSmtpServer();
  const abortController = new AbortController();
  let emulators: Emulators | undefined;
  let shutdown: Promise<unknown> | undefined;
  let isReady = false;

  async function releaseResources(): Promise<void> {
    isReady = false;
    shutdown ??= Promise.all([admin.close(), emulators?.stop(), smtpServer.close()]);
    await shutdown;
  }

  async function startServers(signal: AbortSignal): Promise<void> {
    const timer = setTimeout(() => {
      const message = `Backend startup exceeded timeoutMs=${STARTUP_TIMEOUT_MS}. See ${LOG_PATH}`;
      abortController.abort(new Error(message));
    }, STARTUP_TIMEOUT_MS);
    try {
      await checkPrerequisites();
      await smtpServer.listen();
      await writeFunctionSettings(callerCodesPerHour);
      await buildFunctions(signal);
      emulators = await spawnEmulators();
      await emulators.waitUntilReady(signal);
      await seedTestLogins(admin);
      await warmUpFunctions(signal);
      isReady = true;
    } catch (error) {
      await releaseResources();
      signal.throwIfAborted();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  const ready = startServers(abortController.signal);

  return {
    router: createBackendRouter({
      admin,
      isReady: () => isReady,
      listMessages: smtpServer.listMessages,
    }),
    ready,
    stop: async () => {
      abortController.abort(new Error('The backend was stopped during startup'));
      await Promise.allSettled([ready]);
      await releaseResources();
    },
  };
}
