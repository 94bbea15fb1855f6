import type { Entitlement } from '@/domain/entitlement';
import { AuthenticationError, type Authentication } from '@/services/authentication';
import { BillingError, type BillingService } from '@/services/billing';

import type { FirebaseClient } from './client';
import type { ConnectionOptions } from './connection';
import { toAuthenticationError, toBillingError } from './errors';
import type { FirebaseSettings } from './settings';

export { readFirebaseSettings } from './settings';

export const REQUEST_TIMEOUT_MS = 8_000;

export interface FirebaseServicesOptions extends Omit<ConnectionOptions, 'settings' | 'timeoutMs'> {
  /** Null in a build without Firebase settings. */
  settings: FirebaseSettings | null;
  timeoutMs?: number;
}

export interface FirebaseServices {
  authentication: Authentication;
  billing: BillingService;
}

/** The `firebase` package is evaluated and initialized by the first call that needs it. */
export function createFirebaseServices(options: FirebaseServicesOptions): FirebaseServices {
  const { settings, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  let loadedClient: FirebaseClient | undefined;

  async function loadClient(): Promise<FirebaseClient> {
    if (!settings) throw new AuthenticationError('not-configured');
    const { createFirebaseClient } = await import('./client');
    loadedClient ??= createFirebaseClient({ ...options, settings, timeoutMs });
    return loadedClient;
  }

  async function callClient<Result>(
    operation: (client: Authentication) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation(await loadClient());
    } catch (error) {
      throw toAuthenticationError(error);
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    try {
      const client = await loadClient();
      return await client.getEntitlement();
    } catch (error) {
      throw toBillingError(error);
    }
  }

  return {
    authentication: {
      sendSignInCode: (email) => callClient((client) => client.sendSignInCode(email)),
      signInWithCode: (email, code) => callClient((client) => client.signInWithCode(email, code)),
      signInWithPassword: (email, password) =>
        callClient((client) => client.signInWithPassword(email, password)),
      createAccount: (email, password) =>
        callClient((client) => client.createAccount(email, password)),
      sendPasswordReset: (email) => callClient((client) => client.sendPasswordReset(email)),
      signOut: () => callClient((client) => client.signOut()),
      deleteAccount: () => callClient((client) => client.deleteAccount()),
    },
    billing: {
      // The app links no store billing library, so it can read an entitlement but not sell one.
      getPlans: () => Promise.reject(new BillingError('store-unavailable')),
      purchase: () => Promise.reject(new BillingError('store-unavailable')),
      restore: getEntitlement,
      getEntitlement,
    },
  };
}
