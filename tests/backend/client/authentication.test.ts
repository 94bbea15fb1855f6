import type { Authentication } from '@/services/authentication';

import { getAuthEmulatorUrl, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/firebase/addresses';
import { TEST_LOGINS } from '../../../dev/firebase/testLogins';
import { launchApp, storedItems } from '../support/client';
import { createEmail, createWrongCode, readLatestCode } from '../support/inbox';
import { callAuthApi, PASSWORD, registerAccount, requestCode } from '../support/requests';

let authentication: Authentication;

async function readPasswordResetCode(email: string) {
  const response = await fetch(
    `${getAuthEmulatorUrl(LOOPBACK_HOST)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const body: { oobCodes: { email: string; oobCode: string }[] } = await response.json();
  return body.oobCodes.find((entry) => entry.email === email)?.oobCode;
}

function expectRejection(promise: Promise<unknown>, code: string) {
  return expect(promise).rejects.toMatchObject({ name: 'AuthenticationError', code });
}

beforeEach(async () => {
  ({ authentication } = await launchApp());
});

describe('code', () => {
  it('signs in with the mailed code', async () => {
    const email = createEmail();
    await authentication.sendSignInCode(email);

    const account = await authentication.signInWithCode(email, await readLatestCode(email));

    expect(account).toEqual({ userId: expect.any(String), email });
  });

  it('rejects a wrong code with invalid-code', async () => {
    const { email, code } = await requestCode();

    await expectRejection(
      authentication.signInWithCode(email, createWrongCode(code)),
      'invalid-code',
    );
  });

  it('rejects a malformed address with invalid-email', async () => {
    await expectRejection(authentication.sendSignInCode('reader'), 'invalid-email');
  });

  it('rejects the sixth request of an hour with rate-limited', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index += 1) await authentication.sendSignInCode(email);

    await expectRejection(authentication.sendSignInCode(email), 'rate-limited');
  });

  it('rejects with unreachable when the mail cannot be sent', async () => {
    await expectRejection(authentication.sendSignInCode('reader@example.invalid'), 'unreachable');
  });
});

describe('password', () => {
  it('signs in to a created account with any spelling of its address', async () => {
    const email = createEmail();
    const { userId } = await authentication.createAccount(`${email} `, PASSWORD);

    const account = await authentication.signInWithPassword(` ${email.toUpperCase()}`, PASSWORD);

    expect(account).toEqual({ userId, email });
  });

  it.each([
    ['a wrong password', TEST_LOGINS.free.email],
    ['an unknown address', createEmail()],
  ])('rejects %s with invalid-credentials', async (_description, email) => {
    await expectRejection(authentication.signInWithPassword(email, 'wrong'), 'invalid-credentials');
  });

  it.each([
    ['email-in-use', TEST_LOGINS.free.email, PASSWORD],
    ['weak-password', createEmail(), 'abc'],
    ['invalid-email', 'reader', PASSWORD],
  ])('rejects createAccount with %s', async (code, email, password) => {
    await expectRejection(authentication.createAccount(email, password), code);
  });

  it('signs in with the new password after a reset', async () => {
    const { email, userId } = await registerAccount();
    await authentication.sendPasswordReset(email);
    const oobCode = await readPasswordResetCode(email);
    await callAuthApi('resetPassword', { oobCode, newPassword: 'a new password' });

    const account = await authentication.signInWithPassword(email, 'a new password');

    expect(account).toEqual({ userId, email });
  });

  it('resolves a password reset for an unknown address', async () => {
    await expect(authentication.sendPasswordReset(createEmail())).resolves.toBeUndefined();
  });
});

describe('deleteAccount', () => {
  it('deletes the account of a persisted session', async () => {
    const { email } = await authentication.createAccount(createEmail(), PASSWORD);
    ({ authentication } = await launchApp());

    await authentication.deleteAccount();

    await expectRejection(
      authentication.signInWithPassword(email, PASSWORD),
      'invalid-credentials',
    );
  });

  it('removes the persisted session', async () => {
    await authentication.createAccount(createEmail(), PASSWORD);

    await authentication.deleteAccount();

    expect(storedItems.size).toBe(0);
  });

  it('rejects with sign-in-required when signed out', async () => {
    await expectRejection(authentication.deleteAccount(), 'sign-in-required');
  });
});
