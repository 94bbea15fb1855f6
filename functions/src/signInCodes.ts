import { getFirestore, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomInt, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';

import { computeHash } from './hash';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60_000;
const MAX_ATTEMPT_COUNT = 5;

const codeRecordSchema = z.object({
  codeHash: z.string(),
  attemptCount: z.number(),
  expiresAt: z.instanceof(Timestamp),
});

function getCodeReference(email: string): DocumentReference {
  return getFirestore().collection('signInCodes').doc(computeHash('email', email));
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getCodeReference(email).set({
    codeHash: computeHash('code', email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MS),
  });
  return code;
}

/** Returns whether `code` was valid. A valid code is deleted; a wrong one counts as an attempt. */
export function redeemCode(email: string, code: string): Promise<boolean> {
  const reference = getCodeReference(email);
  const candidateHash = Buffer.from(computeHash('code', email, code));

  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) return false;

    const { codeHash, attemptCount, expiresAt } = codeRecordSchema.parse(snapshot.data());
    if (attemptCount >= MAX_ATTEMPT_COUNT || expiresAt.toMillis() <= Date.now()) return false;

    if (!timingSafeEqual(candidateHash, Buffer.from(codeHash))) {
      transaction.update(reference, { attemptCount: attemptCount + 1 });
      // Throwing here would roll back attemptCount.
      return false;
    }
    transaction.delete(reference);
    return true;
  });
}

export async function deleteCode(email: string): Promise<void> {
  await getCodeReference(email).delete();
}
