import { millisecondsInDay } from 'date-fns/constants';

import { type Entitlement, NO_ENTITLEMENT } from '@/domain/entitlement';
import type { AccountState } from '@/state/accountState';

const CACHE_MAX_AGE_MS = 7 * millisecondsInDay;

export function isPremium({ status }: Entitlement): boolean {
  return status === 'active' || status === 'grace';
}

/** Returns the account's cached entitlement, as expired if `checkedAt` is too old or in the future. */
export function getTrustedEntitlement(
  { account, cachedEntitlement }: AccountState,
  now: Date = new Date(),
): Entitlement {
  if (!account || cachedEntitlement?.userId !== account.userId) return NO_ENTITLEMENT;
  const ageMs = now.getTime() - Date.parse(cachedEntitlement.checkedAt);
  const isFresh = ageMs >= 0 && ageMs < CACHE_MAX_AGE_MS;
  return isFresh || !isPremium(cachedEntitlement)
    ? cachedEntitlement
    : { ...cachedEntitlement, status: 'expired', currentPeriodEnd: null };
}
