import { fireEvent, screen } from '@testing-library/react-native';

import type { Entitlement } from '@/domain/entitlement';

import { fillField, pressButtons } from './actions';
import { ACCOUNT, PASSWORD, SIGN_IN_CODE } from './fakeAuthentication';

/** Starts on the Sign In screen. */
export async function signInWithCode(code = SIGN_IN_CODE) {
  await fillField('Email', ACCOUNT.email);
  await pressButtons('Email me a code');
  // Autofill sets the text in one event, and the screen may close before a blur event.
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

/** Starts on the Sign In screen. */
export async function signInWithPassword(email = ACCOUNT.email, password = PASSWORD) {
  await pressButtons('Use a password instead');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButtons('Sign in');
}

export function buildEntitlement(status: Entitlement['status']): Entitlement {
  if (status === 'none') return { status, plan: null, currentPeriodEnd: null };
  return {
    status,
    plan: 'annual',
    currentPeriodEnd: `${status === 'active' ? 2099 : 2020}-06-01T12:00:00.000Z`,
  };
}

/** Options for a phone that is signed in, whose cache and server both have `status`. */
export function buildSignedInOptions(status: Entitlement['status'], checkedAt = new Date()) {
  const entitlement = buildEntitlement(status);
  const state = {
    account: ACCOUNT,
    cachedEntitlement: { ...entitlement, userId: ACCOUNT.userId, checkedAt },
  };
  return { entitlement, storedItems: { account: JSON.stringify({ version: 1, state }) } };
}
