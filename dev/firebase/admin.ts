import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { PlanId } from '@/domain/entitlement';

import { EMULATORS, LOOPBACK_HOST, PROJECT_ID } from './addresses';

export interface EntitlementRecord {
  plan: PlanId;
  currentPeriodEnd: Date;
  gracePeriodEnd?: Date;
}

export interface EmulatorAdmin {
  auth: Auth;
  firestore: Firestore;
  writeEntitlement: (userId: string, record: EntitlementRecord) => Promise<void>;
  close: () => Promise<void>;
}

/** The Admin SDK, confined to the emulators. It takes their addresses from the environment. */
export function createEmulatorAdmin(): EmulatorAdmin {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATORS.auth.port}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATORS.firestore.port}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  return {
    auth: getAuth(app),
    firestore,
    writeEntitlement: async (userId, record) => {
      await firestore.collection('entitlements').doc(userId).set(record);
    },
    close: async () => {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
