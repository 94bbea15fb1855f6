import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { Entitlement } from '@/domain/entitlement';
import { formatLongDate } from '@/lib/dates';

export function ExpiredNotice({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { currentPeriodEnd } = entitlement;
  const message =
    currentPeriodEnd !== null && isPast(currentPeriodEnd)
      ? `It ended on ${formatLongDate(currentPeriodEnd)}. Your shelf is unaffected.`
      : "It couldn't be confirmed in the last 7 days. Go online to check it again.";
  return <Notice tone="info" title="Premium has expired" message={message} />;
}
