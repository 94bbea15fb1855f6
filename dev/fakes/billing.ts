import { addMonths } from 'date-fns/addMonths';

import { REQUEST_TIMEOUT_MS } from '@/api/firebase/services';
import {
  NO_ENTITLEMENT,
  PLAN_MONTH_COUNTS,
  type Entitlement,
  type Plan,
  type PlanId,
} from '@/domain/entitlement';
import { BillingError, type BillingService } from '@/services/billing';

/**
 * 'cancel' and 'fail' affect `purchase`; 'store-unavailable' affects `getPlans` and `purchase`, as
 * in a release build; 'timeout' affects every method.
 */
export type BillingOutcome = 'succeed' | 'cancel' | 'fail' | 'timeout' | 'store-unavailable';

export interface EntitlementStore {
  recordPurchase: (planId: PlanId) => Promise<void>;
  getEntitlement: () => Promise<Entitlement>;
}

export interface FakeBillingOptions {
  getOutcome: () => BillingOutcome;
  entitlementStore?: EntitlementStore;
  latencyMs?: number;
  timeoutMs?: number;
}

const PLANS: Plan[] = [
  { id: 'monthly', price: 1.99, currencyCode: 'USD' },
  { id: 'quarterly', price: 4.99, currencyCode: 'USD' },
  { id: 'annual', price: 14.99, currencyCode: 'USD' },
];

export function createMemoryEntitlementStore(
  initialEntitlement: Entitlement = NO_ENTITLEMENT,
): EntitlementStore {
  let entitlement = initialEntitlement;
  return {
    recordPurchase: (planId) => {
      const currentPeriodEnd = addMonths(new Date(), PLAN_MONTH_COUNTS[planId]).toISOString();
      entitlement = { status: 'active', plan: planId, currentPeriodEnd };
      return Promise.resolve();
    },
    getEntitlement: () => Promise.resolve(entitlement),
  };
}

/** Sets no timer for durationMs=0, so that it also resolves under fake timers. */
async function waitForDuration(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise<void>((resolve) => setTimeout(resolve, durationMs));
}

export function createFakeBillingService({
  getOutcome,
  entitlementStore = createMemoryEntitlementStore(),
  latencyMs = 0,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: FakeBillingOptions): BillingService {
  async function simulateRequest(): Promise<BillingOutcome> {
    const outcome = getOutcome();
    if (outcome === 'timeout') {
      await waitForDuration(timeoutMs);
      throw new BillingError('unreachable');
    }
    await waitForDuration(latencyMs);
    return outcome;
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateRequest();
    return entitlementStore.getEntitlement();
  }

  return {
    getPlans: async () => {
      const outcome = await simulateRequest();
      if (outcome === 'store-unavailable') throw new BillingError('store-unavailable');
      return PLANS;
    },
    purchase: async (planId) => {
      const outcome = await simulateRequest();
      if (outcome === 'store-unavailable') throw new BillingError('store-unavailable');
      if (outcome === 'cancel') throw new BillingError('cancelled');
      if (outcome === 'fail') throw new BillingError('failed');
      await entitlementStore.recordPurchase(planId);
      return entitlementStore.getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
  };
}
