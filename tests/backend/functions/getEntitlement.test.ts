import { addDays } from 'date-fns/addDays';

import { admin } from '../support/admin';
import { callFunction, getEntitlement, registerAccount } from '../support/requests';
import { waitForNextSecond } from '../support/waitUntil';

const UNAUTHENTICATED = { status: 401, error: { status: 'UNAUTHENTICATED' } };
const NO_ENTITLEMENT = { status: 'none', plan: null, currentPeriodEnd: null };
const LAST_WEEK = addDays(new Date(), -7);
const YESTERDAY = addDays(new Date(), -1);
const TOMORROW = addDays(new Date(), 1);

it('returns none for an account without a record', async () => {
  const { idToken } = await registerAccount();

  const { result } = await getEntitlement(idToken);

  expect(result).toEqual(NO_ENTITLEMENT);
});

it.each([
  { status: 'active', currentPeriodEnd: TOMORROW },
  { status: 'grace', currentPeriodEnd: YESTERDAY, gracePeriodEnd: TOMORROW },
  { status: 'expired', currentPeriodEnd: LAST_WEEK, gracePeriodEnd: YESTERDAY },
])('derives $status from the record', async ({ status, ...period }) => {
  const { userId, idToken } = await registerAccount();
  await admin.writeEntitlement(userId, { plan: 'quarterly', ...period });

  const { result } = await getEntitlement(idToken);

  expect(result).toEqual({
    status,
    plan: 'quarterly',
    currentPeriodEnd: period.currentPeriodEnd.toISOString(),
  });
});

it('ignores a user id and a status in the request body', async () => {
  const { userId } = await registerAccount();
  await admin.writeEntitlement(userId, { plan: 'annual', currentPeriodEnd: TOMORROW });
  const freeAccount = await registerAccount();

  const { result } = await getEntitlement(freeAccount.idToken, { userId, status: 'active' });

  expect(result).toEqual(NO_ENTITLEMENT);
});

it('responds with 500 for a malformed record', async () => {
  const { userId, idToken } = await registerAccount();
  await admin.firestore.doc(`entitlements/${userId}`).set({ status: 'active' });

  expect(await getEntitlement(idToken)).toMatchObject({ status: 500 });
});

it('rejects a request without an Authorization header', async () => {
  expect(await callFunction('getEntitlement', null)).toMatchObject(UNAUTHENTICATED);
});

it('rejects a malformed token', async () => {
  expect(await getEntitlement('not-a-token')).toMatchObject(UNAUTHENTICATED);
});

it('rejects a custom token in place of an ID token', async () => {
  const { userId } = await registerAccount();
  const customToken = await admin.auth.createCustomToken(userId);

  expect(await getEntitlement(customToken)).toMatchObject(UNAUTHENTICATED);
});

it('rejects a revoked token', async () => {
  const { userId, idToken } = await registerAccount();
  await waitForNextSecond();
  await admin.auth.revokeRefreshTokens(userId);

  expect(await getEntitlement(idToken)).toMatchObject(UNAUTHENTICATED);
});

it('rejects the token of a disabled account', async () => {
  const { userId, idToken } = await registerAccount();
  await admin.auth.updateUser(userId, { disabled: true });

  expect(await getEntitlement(idToken)).toMatchObject(UNAUTHENTICATED);
});

it('rejects the token of a deleted account', async () => {
  const { userId, idToken } = await registerAccount();
  await admin.auth.deleteUser(userId);

  expect(await getEntitlement(idToken)).toMatchObject(UNAUTHENTICATED);
});
