import type { Entitlement, PlanId } from '@/domain/entitlement';

export const PLAN_NAMES: Record<PlanId, string> = {
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  annual: 'Annual',
};

export const RENEWAL_TERMS: Record<PlanId, string> = {
  monthly: 'Renews monthly until you cancel.',
  quarterly: 'Renews every three months until you cancel.',
  annual: 'Renews yearly until you cancel.',
};

export const STATUS_NAMES: Record<Entitlement['status'], string> = {
  none: 'Not subscribed',
  active: 'Active',
  grace: 'Payment due',
  expired: 'Expired',
};

export function describeEntitlement({ status, plan }: Entitlement): string {
  return status === 'active' && plan !== null ? PLAN_NAMES[plan] : STATUS_NAMES[status];
}
