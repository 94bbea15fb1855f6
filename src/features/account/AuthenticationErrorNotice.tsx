import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { AuthenticationError, type AuthenticationErrorCode } from '@/services/authentication';

const NOTICES: Record<AuthenticationErrorCode, { title: string; message: string }> = {
  'not-configured': {
    title: "Sign-in isn't available",
    message: 'This version of Lastleaf has no accounts. Your shelf works without one.',
  },
  timeout: { title: 'That took too long', message: 'Check your connection and try again.' },
  unreachable: { title: "Can't reach Lastleaf", message: 'Check your connection and try again.' },
  'invalid-email': { title: "That address doesn't look right", message: 'Check it and try again.' },
  'invalid-credentials': {
    title: 'Wrong email or password',
    message: 'Try again, or sign in with an emailed code.',
  },
  'invalid-code': {
    title: "That code didn't work",
    message: 'Check the newest email, or ask for a new code.',
  },
  'email-in-use': {
    title: 'This address already has an account',
    message: 'Sign in with its password or an emailed code.',
  },
  'weak-password': { title: 'That password is too easy to guess', message: 'Choose a longer one.' },
  'rate-limited': { title: 'Too many attempts', message: 'Wait a while, then try again.' },
  'sign-in-required': {
    title: "Confirm that it's you",
    message: 'This needs a recent sign-in.',
  },
  refused: { title: "That didn't work", message: 'The request was refused. Try again later.' },
};

export function AuthenticationErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  if (error === null) return null;
  return <Notice {...NOTICES[error instanceof AuthenticationError ? error.code : 'refused']} />;
}
