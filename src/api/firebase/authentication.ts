import {
  createUserWithEmailAndPassword,
  deleteUser,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
  type Auth,
  type UserCredential,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { accountSchema, type Account } from '@/domain/account';
import { raceTimeout } from '@/lib/timeout';
import type { Authentication } from '@/services/authentication';

import { runOnTemporaryConnection, type Connection, type ConnectionOptions } from './connection';
import { getFirebaseErrorCode } from './errors';
import { requireUser } from './session';

const verifyResponseSchema = z.object({ customToken: z.string() });

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The methods reject with the SDK's errors, which `createFirebaseServices` translates. */
export function createAuthentication(
  sessionAuth: Auth,
  options: ConnectionOptions,
): Authentication {
  async function startSession(
    requestCredential: (connection: Connection) => Promise<UserCredential>,
  ): Promise<Account> {
    const { user } = await runOnTemporaryConnection(options, async (connection) => {
      // Loading a persisted session makes a request, and updateCurrentUser would queue behind it.
      await sessionAuth.authStateReady();
      return requestCredential(connection);
    });
    const account = accountSchema.parse({ userId: user.uid, email: user.email });
    await updateCurrentUser(sessionAuth, user);
    return account;
  }

  return {
    sendSignInCode: async (email) => {
      await runOnTemporaryConnection(options, ({ functions }) =>
        httpsCallable(functions, 'sendSignInCode')({ email }),
      );
    },

    signInWithCode: (email, code) =>
      startSession(async ({ auth, functions }) => {
        const response = await httpsCallable(functions, 'verifySignInCode')({ email, code });
        return signInWithCustomToken(auth, verifyResponseSchema.parse(response.data).customToken);
      }),

    signInWithPassword: (email, password) =>
      startSession(({ auth }) => signInWithEmailAndPassword(auth, normalizeEmail(email), password)),

    createAccount: (email, password) =>
      startSession(({ auth }) =>
        createUserWithEmailAndPassword(auth, normalizeEmail(email), password),
      ),

    sendPasswordReset: async (email) => {
      try {
        await runOnTemporaryConnection(options, ({ auth }) =>
          sendPasswordResetEmail(auth, normalizeEmail(email)),
        );
      } catch (error) {
        // The result must not reveal whether `email` has an account.
        if (getFirebaseErrorCode(error) !== 'auth/user-not-found') throw error;
      }
    },

    signOut: () => raceTimeout(signOut(sessionAuth), options.timeoutMs),

    deleteAccount: () => raceTimeout(requireUser(sessionAuth).then(deleteUser), options.timeoutMs),
  };
}
