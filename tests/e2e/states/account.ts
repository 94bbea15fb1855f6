import { randomInt } from 'node:crypto';

import { TEST_LOGINS } from '../../../dev/firebase/testLogins';
import type { Preview } from '../support/preview';
import type { ScreenStates } from './screenState';

const OPEN_SIGN_IN = ['Settings', /^Account/];
const OPEN_PASSWORD = [...OPEN_SIGN_IN, 'Use a password instead'];

const requestCode = (preview: Preview) =>
  preview.requestSignInCode(`reader${randomInt(1e6)}@lastleaf.test`);
const typeEmail = (preview: Preview) => preview.getField('Email').fill(TEST_LOGINS.free.email);
const waitForBackend = (preview: Preview) => preview.waitForBackend();

/** Ends in Settings, after the confirmation toast. */
export function signInAs(status: keyof typeof TEST_LOGINS) {
  return async (preview: Preview) => {
    await preview.pressButtons(...OPEN_SIGN_IN);
    await preview.signInWithPassword(TEST_LOGINS[status]);
    await preview.waitForText('Signed in');
    await preview.page.getByRole('status').waitFor({ state: 'detached' });
  };
}

export const ACCOUNT_STATES: ScreenStates = {
  'sign-in-email': { steps: OPEN_SIGN_IN, text: 'only for Premium' },
  'sign-in-invalid-email': {
    steps: [...OPEN_SIGN_IN, 'Email me a code'],
    text: 'Enter an email address',
  },
  'sign-in-code': {
    options: { keyboard: 'on-screen' },
    steps: [
      ...OPEN_SIGN_IN,
      requestCode,
      (preview) => preview.getField('Six-digit code').fill('4829'),
    ],
    text: 'Check your email',
  },
  'sign-in-wrong-code': {
    steps: [
      ...OPEN_SIGN_IN,
      requestCode,
      (preview) => preview.getField('Six-digit code').fill('000000'),
    ],
    text: "That code didn't work",
  },
  'sign-in-password': { steps: OPEN_PASSWORD, text: 'Forgot password?' },
  'sign-in-wrong-password': {
    steps: [
      ...OPEN_SIGN_IN,
      (preview) => preview.signInWithPassword({ ...TEST_LOGINS.free, password: 'incorrect' }),
    ],
    text: 'Wrong email or password',
  },
  'sign-in-unreachable': {
    steps: [
      ...OPEN_SIGN_IN,
      ({ page }) => page.route('**/sendSignInCode', (route) => route.abort()),
      typeEmail,
      'Email me a code',
    ],
    text: "Can't reach Lastleaf",
  },
  'sign-in-timeout': {
    steps: [
      ...OPEN_SIGN_IN,
      ({ page }) => page.route('**/sendSignInCode', () => {}),
      typeEmail,
      'Email me a code',
    ],
    text: 'That took too long',
  },
  'sign-in-create-account': {
    steps: [...OPEN_PASSWORD, 'Create an account'],
    text: 'At least 8 characters',
  },
  'sign-in-email-in-use': {
    steps: [
      ...OPEN_PASSWORD,
      'Create an account',
      waitForBackend,
      typeEmail,
      (preview) => preview.getField('Password').fill('another password'),
      'Create account',
    ],
    text: 'already has an account',
  },
  'sign-in-reset-sent': {
    steps: [...OPEN_PASSWORD, waitForBackend, typeEmail, 'Forgot password?'],
    text: 'is on its way',
  },
  'settings-signed-in': { steps: [signInAs('active')], text: TEST_LOGINS.active.email },
  'account-signed-in': { steps: [signInAs('free'), /^Account/], text: 'Signed in as' },
  'account-delete': {
    steps: [signInAs('free'), /^Account/, 'Delete account'],
    text: 'Delete your account?',
  },
};
