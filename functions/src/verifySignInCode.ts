import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';
import { randomBytes } from 'node:crypto';

import { createInvalidCodeError, parseCode, parseEmail } from './input';
import { HASH_KEY, MAX_INSTANCE_COUNT } from './parameters';
import { redeemCode } from './signInCodes';

const RANDOM_PASSWORD_BYTE_COUNT = 48;

async function getOrCreateUser(verifiedEmail: string): Promise<UserRecord> {
  try {
    return await getAuth().getUserByEmail(verifiedEmail);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
    return getAuth().createUser({ email: verifiedEmail, emailVerified: true });
  }
}

/** Anyone can register an unverified address, so its password and sessions are not trusted. */
async function resetUnverifiedCredentials(userId: string): Promise<void> {
  const password = randomBytes(RANDOM_PASSWORD_BYTE_COUNT).toString('base64');
  await getAuth().updateUser(userId, { password, emailVerified: true });
  await getAuth().revokeRefreshTokens(userId);
}

export const verifySignInCode = onCall<unknown>(
  { secrets: [HASH_KEY], maxInstances: MAX_INSTANCE_COUNT },
  async (request): Promise<{ customToken: string }> => {
    const email = parseEmail(request.data);
    const isValid = await redeemCode(email, parseCode(request.data));
    if (!isValid) throw createInvalidCodeError();

    const user = await getOrCreateUser(email);
    if (!user.emailVerified) await resetUnverifiedCredentials(user.uid);
    return { customToken: await getAuth().createCustomToken(user.uid) };
  },
);
