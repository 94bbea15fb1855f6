import { useEffect } from 'react';

import { showToast } from '@/components/Toast';
import { isPremium } from '@/features/premium/trustedEntitlement';
import { useEntitlementCheck } from '@/features/premium/useEntitlement';
import { useServices } from '@/services/servicesContext';
import { useAccountState } from '@/state/accountState';

export function useLaunchTasks(): void {
  const { mediaStore } = useServices();
  const { cachedEntitlement } = useAccountState();

  // Only a subscriber's launch makes a request.
  useEntitlementCheck(cachedEntitlement !== null && isPremium(cachedEntitlement));

  // On Android the receiving app may still be reading a shared file when the share sheet closes.
  useEffect(() => {
    mediaStore.clear().catch(() => showToast("Couldn't remove temporary files"));
  }, [mediaStore]);
}
