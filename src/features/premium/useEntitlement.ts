import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import type { Entitlement } from '@/domain/entitlement';
import { hasBillingErrorCode } from '@/services/billing';
import { useServices } from '@/services/servicesContext';
import {
  type AccountStore,
  SIGNED_OUT_STATE,
  useAccountState,
  useAccountStore,
} from '@/state/accountState';

import { getTrustedEntitlement } from './trustedEntitlement';

const ENTITLEMENT_QUERY_KEY = 'entitlement';
const RECHECK_INTERVAL_MS = 5 * 60 * 1000;

/** Runs `request` and caches its result, unless it was aborted or the account changed meanwhile. */
async function updateEntitlement(
  accountStore: AccountStore,
  request: () => Promise<Entitlement>,
  signal?: AbortSignal,
): Promise<Entitlement> {
  const { account } = accountStore.getState();
  const isCurrent = (): boolean => accountStore.getState().account === account && !signal?.aborted;
  try {
    const entitlement = await request();
    if (account && isCurrent()) {
      const checkedAt = new Date().toISOString();
      accountStore.setState({
        cachedEntitlement: { ...entitlement, userId: account.userId, checkedAt },
      });
    }
    return entitlement;
  } catch (error) {
    if (hasBillingErrorCode(error, 'sign-in-required') && isCurrent()) {
      accountStore.setState(SIGNED_OUT_STATE);
      showToast('You were signed out. Sign in again for Premium.');
    }
    throw error;
  }
}

export function useEntitlement(): Entitlement {
  return getTrustedEntitlement(useAccountState());
}

/** Refreshes a signed-in reader's cached entitlement on mount and on return to the app. */
export function useEntitlementCheck(isEnabled: boolean = true): UseQueryResult<Entitlement> {
  const { billing } = useServices();
  const accountStore = useAccountStore();
  const { account, cachedEntitlement } = useAccountState();
  return useQuery({
    queryKey: [ENTITLEMENT_QUERY_KEY, account?.userId],
    queryFn: ({ signal }) => updateEntitlement(accountStore, billing.getEntitlement, signal),
    enabled: isEnabled && account !== null,
    staleTime: cachedEntitlement ? RECHECK_INTERVAL_MS : 0,
    refetchOnWindowFocus: true,
  });
}

/** Wraps a purchase or a restore, whose result supersedes that of a check in progress. */
export function useEntitlementMutation<Input = void>(
  request: (input: Input) => Promise<Entitlement>,
): UseMutationResult<Entitlement, Error, Input> {
  const accountStore = useAccountStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => updateEntitlement(accountStore, () => request(input)),
    onSuccess: () => queryClient.cancelQueries({ queryKey: [ENTITLEMENT_QUERY_KEY] }),
  });
}
