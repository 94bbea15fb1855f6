import type { Auth } from 'firebase/auth';

import { toBillingError } from '@/api/firebase/errors';
import {
  createFirebaseServices,
  REQUEST_TIMEOUT_MS,
  type FirebaseServices,
  type FirebaseServicesOptions,
} from '@/api/firebase/services';
import { requireUser, SESSION_APP_NAME } from '@/api/firebase/session';
import type { PlanId } from '@/domain/entitlement';
import { raceTimeout } from '@/lib/timeout';
import { AuthenticationError } from '@/services/authentication';

import { DEV_SERVER_PORT } from '../addresses';
import { createFakeBillingService, type BillingOutcome } from '../fakes/billing';
import { getAuthEmulatorUrl, getEmulatorSettings } from './addresses';

const BILLING_LATENCY_MS = 300;

interface EmulatorServicesOptions {
  /** The development machine's host name, as the phone or browser reaches it. */
  host: string;
  createPersistence: FirebaseServicesOptions['createPersistence'];
  getBillingOutcome: () => BillingOutcome;
  /** The URL at which the router of `startBackend` is mounted. */
  backendUrl?: string;
}

/** The real Firebase client on the emulators, with a fake store that records its purchases there. */
export function createEmulatorServices({
  host,
  createPersistence,
  getBillingOutcome,
  backendUrl = `http://${host}:${DEV_SERVER_PORT}/backend`,
}: EmulatorServicesOptions): FirebaseServices {
  let sessionAuth: Auth | undefined;

  const { authentication, billing } = createFirebaseServices({
    settings: getEmulatorSettings(host),
    createPersistence,
    configureAuth: (auth, { connectAuthEmulator }) => {
      connectAuthEmulator(auth, getAuthEmulatorUrl(host), { disableWarnings: true });
      if (auth.name === SESSION_APP_NAME) sessionAuth = auth;
    },
  });

  async function postPurchase(planId: PlanId): Promise<void> {
    if (!sessionAuth) throw new AuthenticationError('sign-in-required');
    const user = await requireUser(sessionAuth);
    const response = await fetch(`${backendUrl}/purchases`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await user.getIdToken()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ planId }),
    });
    if (!response.ok) throw new Error(`POST /purchases returned status=${response.status}`);
  }

  async function recordPurchase(planId: PlanId): Promise<void> {
    // Initializes Firebase, which sets sessionAuth, and rejects a missing or revoked session.
    await billing.getEntitlement();
    try {
      await raceTimeout(postPurchase(planId), REQUEST_TIMEOUT_MS);
    } catch (error) {
      throw toBillingError(error);
    }
  }

  return {
    authentication,
    billing: createFakeBillingService({
      getOutcome: getBillingOutcome,
      entitlementStore: { recordPurchase, getEntitlement: billing.getEntitlement },
      latencyMs: BILLING_LATENCY_MS,
    }),
  };
}
