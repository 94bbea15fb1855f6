import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { Entitlement, PlanId } from '@/domain/entitlement';
import { hasBillingErrorCode } from '@/services/billing';

/** A plan to purchase, or a restore. */
export type CheckoutRequest = PlanId | 'restore';

interface CheckoutNoticeProps {
  checkout: UseMutationResult<Entitlement, Error, CheckoutRequest>;
}

/** Explains a purchase or restore that ended without Premium. */
export function CheckoutNotice({ checkout }: CheckoutNoticeProps): ReactElement | null {
  const { isSuccess, error, variables } = checkout;
  if (isSuccess && variables === 'restore') {
    return (
      <Notice
        tone="info"
        title="Nothing to restore"
        message="This account has no current subscription."
      />
    );
  }
  if (isSuccess) {
    return (
      <Notice
        tone="info"
        title="Your purchase isn't confirmed yet"
        message="Choose Restore purchases in a few minutes."
      />
    );
  }
  if (error === null || hasBillingErrorCode(error, 'cancelled')) return null;
  if (hasBillingErrorCode(error, 'sign-in-required')) {
    return (
      <Notice title="Sign in again" message="Your sign-in has run out. You haven't been charged." />
    );
  }
  if (hasBillingErrorCode(error, 'failed')) {
    return (
      <Notice
        title="The purchase didn't go through"
        message="Check your payment method, then try again."
      />
    );
  }
  return <Notice title="Can't reach the store" message="Check your connection and try again." />;
}
