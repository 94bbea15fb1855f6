import { getFirestore } from 'firebase-admin/firestore';
import { runWith } from 'firebase-functions/v1';

import { HASH_KEY, MAX_INSTANCE_COUNT } from './parameters';
import { deleteCode } from './signInCodes';

/**
 * A first-generation trigger, since the Auth emulator emits no second-generation deletion event.
 * Rate limits are left to expire: otherwise creating and deleting an account would reset them.
 */
export const deleteAccountRecords = runWith({
  secrets: [HASH_KEY],
  maxInstances: MAX_INSTANCE_COUNT,
  failurePolicy: true,
})
  .auth.user()
  .onDelete(async (user): Promise<void> => {
    await getFirestore().collection('entitlements').doc(user.uid).delete();
    if (user.email) await deleteCode(user.email);
  });
