import { deleteApp, initializeApp } from 'firebase/app';
import * as authModule from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

import { raceTimeout } from '@/lib/timeout';

import { SESSION_APP_NAME } from './session';
import type { FirebaseSettings } from './settings';

export type AuthModule = typeof authModule;

/** The callbacks receive `firebase/auth` so that an entry point need not load it at launch. */
export interface ConnectionOptions {
  settings: FirebaseSettings;
  /** On a phone: `(authModule) => authModule.getReactNativePersistence(keyValueStorage)`. */
  createPersistence: (authModule: AuthModule) => authModule.Persistence;
  /** Runs on each new `auth` instance, before its first request. */
  configureAuth?: (auth: authModule.Auth, authModule: AuthModule) => void;
  timeoutMs: number;
}

export interface Connection {
  auth: authModule.Auth;
  functions: Functions;
}

let temporaryAppCount = 0;

function openConnection(
  appName: string,
  persistence: authModule.Persistence,
  { settings, configureAuth }: ConnectionOptions,
): Connection {
  const app = initializeApp({ apiKey: settings.apiKey, projectId: settings.projectId }, appName);
  const auth = authModule.initializeAuth(app, { persistence });
  configureAuth?.(auth, authModule);
  return { auth, functions: getFunctions(app, settings.functionsUrl) };
}

/** Opens the connection that holds the persisted session. */
export function openSessionConnection(options: ConnectionOptions): Connection {
  return openConnection(SESSION_APP_NAME, options.createPersistence(authModule), options);
}

/**
 * Runs `operation` on a signed-out connection that is discarded within `options.timeoutMs`.
 * The SDK cannot cancel a sign-in; on this connection a late response stores no session.
 */
export async function runOnTemporaryConnection<Result>(
  options: ConnectionOptions,
  operation: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  temporaryAppCount += 1;
  const appName = `temporary-${temporaryAppCount}`;
  const connection = openConnection(appName, authModule.inMemoryPersistence, options);
  try {
    return await raceTimeout(operation(connection), options.timeoutMs);
  } finally {
    await deleteApp(connection.auth.app);
  }
}
