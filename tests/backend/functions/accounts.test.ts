import { admin, clearCollection, listDocuments } from '../support/admin';
import { createEmail, createWrongCode } from '../support/inbox';
import {
  callAuthApi,
  getEntitlement,
  PASSWORD,
  registerAccount,
  requestCode,
  signInByCode,
  verifyCode,
} from '../support/requests';
import { waitForNextSecond, waitUntil } from '../support/waitUntil';

function signInByPassword(email: string) {
  return callAuthApi('signInWithPassword', { email, password: PASSWORD });
}

describe('signing in by code', () => {
  it('creates a verified account for a new address', async () => {
    const email = createEmail();

    const { idToken } = await signInByCode(email);

    expect(await admin.auth.verifyIdToken(idToken)).toMatchObject({ email, email_verified: true });
  });

  it('keeps the user id of an existing account', async () => {
    const { email, userId } = await registerAccount();

    const { idToken } = await signInByCode(email);

    expect(await admin.auth.verifyIdToken(idToken)).toMatchObject({ uid: userId });
  });

  it('invalidates the password of an unverified address', async () => {
    const { email } = await registerAccount();

    await signInByCode(email);

    expect(await signInByPassword(email)).toMatchObject({ error: { message: 'INVALID_PASSWORD' } });
  });

  it('revokes the sessions of an unverified address', async () => {
    const { email, idToken } = await registerAccount();
    await waitForNextSecond();

    await signInByCode(email);

    expect(await getEntitlement(idToken)).toMatchObject({ status: 401 });
  });

  it('keeps the password of a verified address', async () => {
    const { email, userId } = await registerAccount();
    await admin.auth.updateUser(userId, { emailVerified: true });

    await signInByCode(email);

    expect(await signInByPassword(email)).toMatchObject({ localId: userId });
  });

  it('keeps the password when the code is wrong', async () => {
    const { email, userId } = await registerAccount();
    const { code } = await requestCode(email);

    await verifyCode(email, createWrongCode(code));

    expect(await signInByPassword(email)).toMatchObject({ localId: userId });
  });
});

describe('deleting an account', () => {
  async function registerSubscriber() {
    const { userId } = await registerAccount();
    await admin.writeEntitlement(userId, { plan: 'annual', currentPeriodEnd: new Date() });
    return userId;
  }

  async function hasEntitlement(userId: string) {
    const snapshot = await admin.firestore.doc(`entitlements/${userId}`).get();
    return snapshot.exists;
  }

  it('deletes its entitlement and no other', async () => {
    const userId = await registerSubscriber();
    const otherUserId = await registerSubscriber();

    await admin.auth.deleteUser(userId);

    await waitUntil(async () => !(await hasEntitlement(userId)));
    expect(await hasEntitlement(otherUserId)).toBe(true);
  });

  it('deletes its pending sign-in code', async () => {
    await clearCollection('signInCodes');
    const { email, userId } = await registerAccount();
    const { code } = await requestCode(email);

    await admin.auth.deleteUser(userId);

    await waitUntil(async () => (await listDocuments('signInCodes')).length === 0);
    expect(await verifyCode(email, code)).toMatchObject({ status: 400 });
  });
});
