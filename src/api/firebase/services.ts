import type { Entitlement } from '@/domain/entitlement';
import { AuthenticationError, type Authentication } from '@/services/authentication';
import { BillingError, type BillingService } from '@/services/billing';

import type { FirebaseClient } from './client';
import type { ConnectionOptions } from './connection';
import { toAuthenticationError, toBillingError } from './errors';
import type { FirebaseSettings } from './settings';

export const REQUEST_TIMEOUT_MS = 8_000;

export interface FirebaseServicesOptions extends Omit<ConnectionOptions, 'settings' | 'timeoutMs'> {
  /** Null in a build without Firebase settings. */
  settings: FirebaseSettings | null;
}

export interface FirebaseServices {
  authentication: Authentication;
  billing: BillingService;
}

/** The `firebase` package is evaluated and initialized by the first call that needs it. */
export function createFirebaseServices(options: FirebaseServicesOptions): FirebaseServices {
  const { settings } = options;
  let loadedClient: FirebaseClient | undefined;

  async function loadClient(): Promise<FirebaseClient> {
    if (!settings) throw new AuthenticationError('not-configured');
    const { createFirebaseClient } = await import('./client');
    loadedClient ??= createFirebaseClient({ ...options, settings, timeoutMs: REQUEST_TIMEOUT_MS });
    return loadedClient;
  }

  async function callAuthentication<Result>(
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
      sendSignInCode: (email) => callAuthentication((client) => client.sendSignInCode(email)),
      signInWithCode: (email, code) =>
        callAuthentication((client) => client.signInWithCode(email, code)),
      signInWithPassword: (email, password) =>
        callAuthentication((client) => client.signInWithPassword(email, password)),
      createAccount: (email, password) =>
        callAuthentication((client) => client.createAccount(email, password)),
      sendPasswordReset: (email) => callAuthentication((client) => client.sendPasswordReset(email)),
      signOut: () => callAuthentication((client) => client.signOut()),
      deleteAccount: () => callAuthentication((client) => client.deleteAccount()),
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
