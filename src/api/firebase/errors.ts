import { z } from 'zod';

import { TimeoutError } from '@/lib/timeout';
import { AuthenticationError, type AuthenticationErrorCode } from '@/services/authentication';
import { BillingError } from '@/services/billing';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, AuthenticationErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/internal-error': 'unreachable',
  'auth/invalid-email': 'invalid-email',
  'auth/missing-email': 'invalid-email',
  'auth/invalid-credential': 'invalid-credentials',
  'auth/missing-password': 'invalid-credentials',
  'auth/user-not-found': 'invalid-credentials',
  'auth/wrong-password': 'invalid-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'rate-limited',
  'auth/invalid-refresh-token': 'sign-in-required',
  'auth/invalid-user-token': 'sign-in-required',
  'auth/requires-recent-login': 'sign-in-required',
  'auth/user-token-expired': 'sign-in-required',
  // The SDK also reports a network failure as functions/internal.
  'functions/internal': 'unreachable',
  'functions/not-found': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/unknown': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'rate-limited',
  'functions/unauthenticated': 'sign-in-required',
};

const firebaseErrorSchema = z.object({ code: z.string() });

/** The sign-in functions name the rejected input in `details.reason`. */
const inputErrorSchema = z.object({
  details: z.object({ reason: z.enum(['invalid-email', 'invalid-code']) }),
});

export function getFirebaseErrorCode(error: unknown): string | undefined {
  return firebaseErrorSchema.safeParse(error).data?.code;
}

function classifyError(error: unknown): AuthenticationErrorCode {
  if (error instanceof AuthenticationError) return error.code;
  if (error instanceof TimeoutError) return 'timeout';

  const inputError = inputErrorSchema.safeParse(error);
  if (inputError.success) return inputError.data.details.reason;

  return ERROR_CODES_BY_FIREBASE_CODE[getFirebaseErrorCode(error) ?? ''] ?? 'refused';
}

export function toAuthenticationError(error: unknown): AuthenticationError {
  return new AuthenticationError(classifyError(error), { cause: error });
}

export function toBillingError(error: unknown): BillingError {
  const code = classifyError(error);
  if (code === 'not-configured') return new BillingError('store-unavailable', { cause: error });
  if (code === 'sign-in-required' || getFirebaseErrorCode(error) === 'auth/user-disabled') {
    return new BillingError('sign-in-required', { cause: error });
  }
  return new BillingError('unreachable', { cause: error });
}
