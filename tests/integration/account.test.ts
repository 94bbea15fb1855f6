import { screen } from '@testing-library/react-native';

import { AuthenticationError } from '@/services/authentication';

import { buildEnding } from '../support/builders';
import { buildSignedInOptions, signInWithCode, signInWithPassword } from './support/accountActions';
import { fillField, pressButtons } from './support/actions';
import { ACCOUNT, PASSWORD } from './support/fakeAuthentication';
import { relaunchApp, renderApp } from './support/renderApp';

async function renderSignIn() {
  const phone = await renderApp();
  await pressButtons('Settings', 'Account, Sign in');
  return phone;
}

const findAccountRow = (value: string) =>
  screen.findByRole('button', { name: `Account, ${value}` });

describe('sign-in by code', () => {
  it.each(['482913', '482 913', 'Your code is 482-913.'])(
    'accepts the code pasted as "%s"',
    async (code) => {
      await renderSignIn();

      await signInWithCode(code);

      expect(await findAccountRow(ACCOUNT.email)).toBeVisible();
    },
  );

  it('explains a wrong code', async () => {
    await renderSignIn();

    await signInWithCode('000000');

    expect(await screen.findByText("That code didn't work")).toBeVisible();
  });

  it('sends a new code on request', async () => {
    const { services } = await renderSignIn();
    await signInWithCode('48');

    await pressButtons('Send a new code');
    await screen.findByText('A new code is on its way');

    expect(services.authentication.sendSignInCode).toHaveBeenCalledTimes(2);
  });

  it('returns to the address on Back', async () => {
    await renderSignIn();
    await signInWithCode('48');

    await pressButtons('Back');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(ACCOUNT.email);
  });

  it('rejects a malformed address without a request', async () => {
    const { services } = await renderSignIn();

    await fillField('Email', 'reader@');
    await pressButtons('Email me a code');

    expect(await screen.findByText(/^Enter an email address/)).toBeVisible();
    expect(services.authentication.sendSignInCode).not.toHaveBeenCalled();
  });

  it.each([
    ['timeout', 'That took too long'],
    ['unreachable', "Can't reach Lastleaf"],
    ['refused', "That didn't work"],
    ['rate-limited', 'Too many attempts'],
    ['not-configured', "Sign-in isn't available"],
  ])('explains the error code %s', async (code, expectedTitle) => {
    const { services } = await renderSignIn();
    services.authentication.sendSignInCode.mockRejectedValue(new AuthenticationError(code));

    await fillField('Email', ACCOUNT.email);
    await pressButtons('Email me a code');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });
});

describe('sign-in by password', () => {
  it('ignores case and surrounding spaces in the address', async () => {
    await renderSignIn();

    await signInWithPassword(' Reader@Example.com ');

    expect(await findAccountRow(ACCOUNT.email)).toBeVisible();
  });

  it('persists across a relaunch', async () => {
    const phone = await renderSignIn();
    await signInWithPassword();
    await findAccountRow(ACCOUNT.email);

    await relaunchApp(phone);
    await pressButtons('Settings');

    expect(await findAccountRow(ACCOUNT.email)).toBeVisible();
  });

  it('explains a wrong password', async () => {
    await renderSignIn();

    await signInWithPassword(ACCOUNT.email, 'incorrect');

    expect(await screen.findByText('Wrong email or password')).toBeVisible();
  });

  it('creates an account', async () => {
    await renderSignIn();
    await fillField('Email', 'new@example.com');
    await pressButtons('Use a password instead', 'Create an account');

    await fillField('Password', PASSWORD);
    await pressButtons('Create account');

    expect(await findAccountRow('new@example.com')).toBeVisible();
  });

  it('sends a reset link to the typed address', async () => {
    const { services } = await renderSignIn();
    await fillField('Email', ACCOUNT.email);

    await pressButtons('Use a password instead', 'Forgot password?');
    await screen.findByText(/is on its way/);

    expect(services.authentication.sendPasswordReset.mock.calls[0][0]).toBe(ACCOUNT.email);
  });
});

describe('Account', () => {
  it('removes Premium on sign-out', async () => {
    await renderApp(buildSignedInOptions('active'));

    await pressButtons('Settings', /^Account/, 'Sign out');

    expect(await screen.findByRole('button', { name: 'Premium, Not subscribed' })).toBeVisible();
  });

  it('deletes the account and keeps the endings', async () => {
    const phone = await renderApp({ endings: [buildEnding()], ...buildSignedInOptions('active') });

    await pressButtons('Settings', /^Account/, 'Delete account', 'Delete my account');
    await findAccountRow('Sign in');

    expect(phone.services.authentication.deleteAccount).toHaveBeenCalledTimes(1);
    expect((await phone.readJournal()).endings).toHaveLength(1);
  });

  it('offers to sign in again when the session is too old for a deletion', async () => {
    const { services } = await renderApp(buildSignedInOptions('none'));
    services.authentication.deleteAccount.mockRejectedValueOnce(
      new AuthenticationError('sign-in-required'),
    );
    await pressButtons('Settings', /^Account/, 'Delete account', 'Delete my account');

    await pressButtons('Sign in again');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(ACCOUNT.email);
  });
});
