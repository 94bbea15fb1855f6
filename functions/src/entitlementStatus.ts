interface SubscriptionPeriod {
  currentPeriodEnd: Date;
  /** Set while the store retries a failed renewal. */
  gracePeriodEnd: Date | null;
}

export type SubscriptionStatus = 'active' | 'grace' | 'expired';

export function deriveStatus(period: SubscriptionPeriod, now: Date): SubscriptionStatus {
  if (now < period.currentPeriodEnd) return 'active';
  if (period.gracePeriodEnd && now < period.gracePeriodEnd) return 'grace';
  return 'expired';
}
