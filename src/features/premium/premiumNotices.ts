import type { UseMutationResult } from '@tanstack/react-query';

import type { NoticeProps } from '@/components/Notice';
import type { Entitlement, PlanId } from '@/domain/entitlement';
import { formatLongDate } from '@/lib/dates';
import { hasBillingErrorCode } from '@/services/billing';

/** A plan to purchase, or a restore. */
export type CheckoutRequest = PlanId | 'restore';

export function getBillingErrorNotice(error: Error): NoticeProps {
  if (hasBillingErrorCode(error, 'store-unavailable')) {
    return {
      tone: 'info',
      title: "The store isn't available",
      message:
        "Premium can't be bought in this version. If you already subscribe, restore your purchases.",
    };
  }
  if (hasBillingErrorCode(error, 'failed')) {
    return {
      title: "The purchase didn't go through",
      message: 'Check your payment method, then try again.',
    };
  }
  return { title: "Can't reach the store", message: 'Check your connection and try again.' };
}

/** Explains a purchase or restore that ended without Premium. */
export function getCheckoutNotice({
  isSuccess,
  error,
  variables,
}: UseMutationResult<Entitlement, Error, CheckoutRequest>): NoticeProps | null {
  if (isSuccess && variables === 'restore') {
    return {
      tone: 'info',
      title: 'Nothing to restore',
      message: 'This account has no current subscription.',
    };
  }
  if (isSuccess) {
    return {
      tone: 'info',
      title: "Your purchase isn't confirmed yet",
      message: 'Choose Restore purchases in a few minutes.',
    };
  }
  // A toast reports the sign-out that follows 'sign-in-required'.
  const isSilent =
    hasBillingErrorCode(error, 'cancelled') || hasBillingErrorCode(error, 'sign-in-required');
  return error === null || isSilent ? null : getBillingErrorNotice(error);
}

export function getEntitlementNotice({
  status,
  currentPeriodEnd,
}: Entitlement): NoticeProps | null {
  if (status === 'grace') {
    return {
      tone: 'info',
      title: "Your last payment didn't go through",
      message:
        'Premium keeps working for now. Update your payment method in your app store to keep it.',
    };
  }
  if (status !== 'expired') return null;
  const message =
    currentPeriodEnd !== null
      ? `It ended on ${formatLongDate(currentPeriodEnd)}.`
      : "It couldn't be confirmed in the last 7 days. Go online to check it again.";
  return { tone: 'info', title: 'Premium has expired', message };
}
