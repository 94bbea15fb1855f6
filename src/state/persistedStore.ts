import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const STORAGE_VERSION = 1;

/**
 * Loads a store that writes each change to `storage`. Every field of `schema` needs a `catch`
 * value: it is the default, and it replaces a stored value that is corrupt.
 */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: key,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => storage),
      merge: (storedState, defaults) => schema.safeParse(storedState).data ?? defaults,
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
