import { AuthenticationError } from '@/services/authentication';

export const ACCOUNT = { userId: 'reader-1', email: 'reader@example.com' };
export const PASSWORD = 'correct horse';
export const SIGN_IN_CODE = '482913';

/** Knows one account. tests/backend covers the real client against the emulators. */
export function createFakeAuthentication() {
  return {
    sendSignInCode: jest.fn(async () => {}),
    signInWithCode: jest.fn(async (email: string, code: string) => {
      if (email !== ACCOUNT.email || code !== SIGN_IN_CODE)
        throw new AuthenticationError('invalid-code');
      return ACCOUNT;
    }),
    signInWithPassword: jest.fn(async (email: string, password: string) => {
      if (email !== ACCOUNT.email || password !== PASSWORD)
        throw new AuthenticationError('invalid-credentials');
      return ACCOUNT;
    }),
    createAccount: jest.fn(async (email: string) => {
      if (email === ACCOUNT.email) throw new AuthenticationError('email-in-use');
      return { userId: 'reader-2', email };
    }),
    sendPasswordReset: jest.fn(async () => {}),
    signOut: jest.fn(async () => {}),
    deleteAccount: jest.fn(async () => {}),
  };
}
