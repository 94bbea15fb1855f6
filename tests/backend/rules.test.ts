import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { EMULATORS, PROJECT_ID } from '../../dev/firebase/addresses';

const OWNER_ID = 'owner-id';
const RECORD = { plan: 'monthly' };
const PERMISSION_DENIED = { code: 'permission-denied' };
const CLOSED_COLLECTIONS = ['signInCodes', 'rateLimits', 'undeclaredCollection'];
const COLLECTIONS = ['entitlements', ...CLOSED_COLLECTIONS];
const NON_OWNERS = [
  { role: 'a signed-out user', userId: null },
  { role: 'another user', userId: 'other-id' },
];

let environment: RulesTestEnvironment;

function getFirestore(userId: string | null) {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  const { host, port } = EMULATORS.firestore;
  // The emulator has already loaded the rules file that firebase.json deploys.
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host, port },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(COLLECTIONS.map((name) => firestore.doc(`${name}/${OWNER_ID}`).set(RECORD)));
  });
});

afterAll(() => environment.cleanup());

it('lets the owner read their entitlement', async () => {
  const snapshot = await getFirestore(OWNER_ID).doc(`entitlements/${OWNER_ID}`).get();

  expect(snapshot.data()).toEqual(RECORD);
});

it.each(NON_OWNERS)('does not let $role read an entitlement', async ({ userId }) => {
  const read = getFirestore(userId).doc(`entitlements/${OWNER_ID}`).get();

  await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
});

describe.each([{ role: 'the owner', userId: OWNER_ID }, ...NON_OWNERS])('$role', ({ userId }) => {
  it.each(CLOSED_COLLECTIONS)('cannot read a document in %s', async (name) => {
    const read = getFirestore(userId).doc(`${name}/${OWNER_ID}`).get();

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(COLLECTIONS)('cannot list %s', async (name) => {
    const query = getFirestore(userId).collection(name).get();

    await expect(query).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(COLLECTIONS)('cannot create a document in %s', async (name) => {
    const write = getFirestore(userId).collection(name).add(RECORD);

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(COLLECTIONS)('cannot update a document in %s', async (name) => {
    const write = getFirestore(userId).doc(`${name}/${OWNER_ID}`).update({ plan: 'annual' });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(COLLECTIONS)('cannot delete a document in %s', async (name) => {
    const deletion = getFirestore(userId).doc(`${name}/${OWNER_ID}`).delete();

    await expect(deletion).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

it('does not let a free user create their own entitlement', async () => {
  const write = getFirestore('free-id').doc('entitlements/free-id').set(RECORD);

  await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
});
