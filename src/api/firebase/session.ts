import type { Auth, User } from 'firebase/auth';

import { AuthenticationError } from '@/services/authentication';

/** Part of the session's storage key: changing it signs every reader out. */
export const SESSION_APP_NAME = 'lastleaf';

/** Waits for the persisted session to load; rejects with 'sign-in-required' if there is none. */
export async function requireUser(auth: Auth): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new AuthenticationError('sign-in-required');
  return auth.currentUser;
}
