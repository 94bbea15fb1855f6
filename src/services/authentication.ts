import type { Account } from '@/domain/account';

/** Every method rejects with `AuthenticationError`, within 8 seconds. */
export interface Authentication {
  sendSignInCode: (email: string) => Promise<void>;
  signInWithCode: (email: string, code: string) => Promise<Account>;
  signInWithPassword: (email: string, password: string) => Promise<Account>;
  createAccount: (email: string, password: string) => Promise<Account>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset: (email: string) => Promise<void>;
  /** Works offline. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export type AuthenticationErrorCode =
  | 'not-configured'
  | 'timeout'
  | 'unreachable'
  | 'invalid-email'
  | 'invalid-credentials'
  /** A wrong, expired, used or exhausted code. */
  | 'invalid-code'
  | 'email-in-use'
  | 'weak-password'
  | 'rate-limited'
  /** The session is missing, revoked, or too old to delete the account. */
  | 'sign-in-required'
  | 'refused';

export class AuthenticationError extends Error {
  override name = 'AuthenticationError';
  readonly code: AuthenticationErrorCode;

  constructor(code: AuthenticationErrorCode, options?: ErrorOptions) {
    super(`Authentication failed with code=${code}`, options);
    this.code = code;
  }
}
