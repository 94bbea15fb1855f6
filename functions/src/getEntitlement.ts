import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { deriveStatus, type SubscriptionStatus } from './entitlementStatus';
import { MAX_INSTANCE_COUNT } from './parameters';

interface EntitlementResponse {
  status: SubscriptionStatus | 'none';
  plan: string | null;
  currentPeriodEnd: string | null;
}

const REJECTED_TOKEN_ERROR_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

const dateSchema = z.instanceof(Timestamp).transform((timestamp) => timestamp.toDate());

const entitlementRecordSchema = z.object({
  plan: z.enum(['monthly', 'quarterly', 'annual']),
  currentPeriodEnd: dateSchema,
  gracePeriodEnd: dateSchema.nullable().default(null),
});

/** `onCall` verifies the Authorization header's ID token, but does not check for revocation. */
async function requireUserId(request: CallableRequest<unknown>): Promise<string> {
  if (!request.auth) throw new HttpsError('unauthenticated', 'Authorization header is missing');
  try {
    const { uid } = await getAuth().verifyIdToken(request.auth.rawToken, /* checkRevoked */ true);
    return uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_ERROR_CODES.includes(error.code)) {
      throw new HttpsError('unauthenticated', 'ID token is invalid or revoked');
    }
    throw error;
  }
}

export const getEntitlement = onCall<unknown>(
  { maxInstances: MAX_INSTANCE_COUNT },
  async (request): Promise<EntitlementResponse> => {
    const userId = await requireUserId(request);
    const snapshot = await getFirestore().collection('entitlements').doc(userId).get();
    if (!snapshot.exists) return { status: 'none', plan: null, currentPeriodEnd: null };

    const record = entitlementRecordSchema.parse(snapshot.data());
    return {
      status: deriveStatus(record, new Date()),
      plan: record.plan,
      currentPeriodEnd: record.currentPeriodEnd.toISOString(),
    };
  },
);
