import type { ReactElement } from 'react';

import { Paywall } from '@/features/premium/Paywall';
import { SubscriptionView } from '@/features/premium/SubscriptionView';
import { isPremium } from '@/features/premium/trustedEntitlement';
import { useEntitlement, useEntitlementCheck } from '@/features/premium/useEntitlement';

export function PremiumScreen(): ReactElement {
  const entitlement = useEntitlement();
  const entitlementCheck = useEntitlementCheck();

  if (isPremium(entitlement)) return <SubscriptionView entitlement={entitlement} />;
  return <Paywall entitlement={entitlement} entitlementCheck={entitlementCheck} />;
}
