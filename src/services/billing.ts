import type { Entitlement, Plan, PlanId } from '@/domain/entitlement';

/** Every method rejects with `BillingError`. All but `getPlans` need a signed-in reader. */
export interface BillingService {
  getPlans: () => Promise<Plan[]>;
  /** Opens the store's checkout sheet. */
  purchase: (planId: PlanId) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

export type BillingErrorCode =
  /** The reader closed the checkout sheet. */
  | 'cancelled'
  /** The store declined the purchase. */
  | 'failed'
  /** A network failure, a server failure or a timeout. */
  | 'unreachable'
  | 'store-unavailable'
  /** The session is missing or revoked. */
  | 'sign-in-required';

export class BillingError extends Error {
  override name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing failed with code=${code}`, options);
    this.code = code;
  }
}

export function hasBillingErrorCode(error: unknown, code: BillingErrorCode): boolean {
  return error instanceof BillingError && error.code === code;
}
