import { createEmulatorAdmin } from '../../../dev/firebase/admin';

export const admin = createEmulatorAdmin();

afterAll(() => admin.close());

export function clearCollection(name: string): Promise<void> {
  return admin.firestore.recursiveDelete(admin.firestore.collection(name));
}

export async function listDocuments(collectionName: string) {
  const snapshot = await admin.firestore.collection(collectionName).get();
  return snapshot.docs;
}
