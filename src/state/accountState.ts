import { z } from 'zod';
import { type StoreApi, useStore } from 'zustand';

import { accountSchema } from '@/domain/account';
import { entitlementSchema } from '@/domain/entitlement';
import { createRequiredContext } from '@/lib/requiredContext';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { loadPersistedStore } from './persistedStore';

const accountStateSchema = z.object({
  /** A copy of the signed-in account, so that showing it does not initialize Firebase. */
  account: accountSchema.nullable().catch(null),
  cachedEntitlement: entitlementSchema
    .extend({ userId: z.string(), checkedAt: z.iso.datetime() })
    .nullable()
    .catch(null),
});

export type AccountState = z.infer<typeof accountStateSchema>;
export type AccountStore = StoreApi<AccountState>;

export const SIGNED_OUT_STATE: AccountState = { account: null, cachedEntitlement: null };

export const [AccountContext, useAccountStore] =
  createRequiredContext<AccountStore>('AccountContext');

export function loadAccountStore(storage: KeyValueStorage): Promise<AccountStore> {
  return loadPersistedStore(storage, 'account', accountStateSchema);
}

export function useAccountState(): AccountState {
  return useStore(useAccountStore());
}
