import { httpsCallable } from 'firebase/functions';

import { entitlementSchema, type Entitlement } from '@/domain/entitlement';
import { raceTimeout } from '@/lib/timeout';
import type { Authentication } from '@/services/authentication';

import { createAuthentication } from './authentication';
import { openSessionConnection, type Connection, type ConnectionOptions } from './connection';
import { requireUser } from './session';

export interface FirebaseClient extends Authentication {
  getEntitlement: () => Promise<Entitlement>;
}

async function fetchEntitlement({ auth, functions }: Connection): Promise<Entitlement> {
  const user = await requireUser(auth);
  // httpsCallable sends the ID token in the Authorization header, but omits it when a refresh
  // fails. Refreshing first keeps a network failure from looking like a missing session.
  await user.getIdToken();
  const response = await httpsCallable(functions, 'getEntitlement')();
  return entitlementSchema.parse(response.data);
}

export function createFirebaseClient(options: ConnectionOptions): FirebaseClient {
  const connection = openSessionConnection(options);
  return {
    ...createAuthentication(connection.auth, options),
    getEntitlement: () => raceTimeout(fetchEntitlement(connection), options.timeoutMs),
  };
}
