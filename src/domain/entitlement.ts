import { z } from 'zod';

export const planIdSchema = z.enum(['monthly', 'quarterly', 'annual']);
export type PlanId = z.infer<typeof planIdSchema>;

export const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, quarterly: 3, annual: 12 };

export interface Plan {
  id: PlanId;
  /** The price of one period, in the major unit of `currencyCode`. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export const entitlementSchema = z.object({
  status: z.enum(['none', 'active', 'grace', 'expired']),
  plan: planIdSchema.nullable(),
  currentPeriodEnd: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { status: 'none', plan: null, currentPeriodEnd: null };
