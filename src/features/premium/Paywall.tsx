import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HeaderBar } from '@/components/HeaderBar';
import { Screen } from '@/components/Screen';
import type { Entitlement, PlanId } from '@/domain/entitlement';
import type { RootNavigation } from '@/navigation/types';
import { hasBillingErrorCode } from '@/services/billing';
import { useServices } from '@/services/servicesContext';
import { useAccountState } from '@/state/accountState';

import { RENEWAL_TERMS } from './entitlementText';
import { PlanList } from './PlanList';
import { PremiumHero } from './PremiumHero';
import {
  type CheckoutRequest,
  getBillingErrorNotice,
  getCheckoutNotice,
  getEntitlementNotice,
} from './premiumNotices';
import { useEntitlementMutation } from './useEntitlement';

interface PaywallProps {
  entitlement: Entitlement;
  entitlementCheck: UseQueryResult<Entitlement>;
}

export function Paywall({ entitlement, entitlementCheck }: PaywallProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { billing } = useServices();
  const { account } = useAccountState();
  const [planId, setPlanId] = useState<PlanId>('annual');
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: billing.getPlans });
  const checkout = useEntitlementMutation((request: CheckoutRequest) =>
    request === 'restore' ? billing.restore() : billing.purchase(request),
  );
  const isStoreUnavailable = hasBillingErrorCode(plansQuery.error, 'store-unavailable');
  // After a failed check the account may be subscribed already, so Retry replaces Subscribe.
  const checkError = account && !plansQuery.isError ? entitlementCheck.error : null;
  const hasLoadFailed = plansQuery.isError || checkError !== null;
  const notice =
    getCheckoutNotice(checkout) ??
    (checkError && getBillingErrorNotice(checkError)) ??
    getEntitlementNotice(entitlement);
  const isRestoring = checkout.isPending && checkout.variables === 'restore';
  const isPurchasing = checkout.isPending && !isRestoring;

  function startCheckout(request: CheckoutRequest): void {
    if (account) checkout.mutate(request);
    else navigation.navigate('SignIn');
  }

  function retryRequests(): void {
    void plansQuery.refetch();
    if (account) void entitlementCheck.refetch();
  }

  const footer = (
    <View>
      {!hasLoadFailed && (
        <Button
          label="Subscribe"
          // Until the first check ends, the account may turn out to be subscribed already.
          isDisabled={plansQuery.isPending || entitlementCheck.isLoading || isRestoring}
          isBusy={isPurchasing}
          onPress={() => startCheckout(planId)}
        />
      )}
      {hasLoadFailed && !isStoreUnavailable && <Button label="Retry" onPress={retryRequests} />}
      <Button
        variant={isStoreUnavailable ? 'primary' : 'text'}
        label="Restore purchases"
        isDisabled={isPurchasing}
        isBusy={isRestoring}
        onPress={() => startCheckout('restore')}
      />
      {!hasLoadFailed && (
        <AppText variant="small" color="textSecondary" isCentered>
          {RENEWAL_TERMS[planId]}
        </AppText>
      )}
    </View>
  );

  return (
    <Screen header={<HeaderBar title="Premium" backLabel="Close" />} footer={footer}>
      <PremiumHero title="Your shelf, as a book" notice={notice} />
      <PlanList
        plansQuery={plansQuery}
        selectedPlanId={planId}
        isDisabled={checkout.isPending}
        onSelect={setPlanId}
      />
    </Screen>
  );
}
