import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { type Plan, PLAN_MONTH_COUNTS, type PlanId, planIdSchema } from '@/domain/entitlement';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { PlanOption } from './PlanOption';
import { getBillingErrorNotice } from './premiumNotices';

interface PlanListProps {
  plansQuery: UseQueryResult<Plan[]>;
  selectedPlanId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanList({
  plansQuery,
  selectedPlanId,
  isDisabled,
  onSelect,
}: PlanListProps): ReactElement {
  if (plansQuery.isPending) {
    return (
      <Skeleton label="Loading plans">
        <Stack gap="sm">
          {planIdSchema.options.map((planId) => (
            <Card key={planId} style={[layout.spread, styles.placeholder]}>
              <SkeletonBlock width="36%" />
              <SkeletonBlock width="16%" />
            </Card>
          ))}
        </Stack>
      </Skeleton>
    );
  }

  if (plansQuery.isError) return <Notice {...getBillingErrorNotice(plansQuery.error)} />;

  const plans = [...plansQuery.data].sort(
    (a, b) => PLAN_MONTH_COUNTS[b.id] - PLAN_MONTH_COUNTS[a.id],
  );
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Plan">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlanId}
          isDisabled={isDisabled}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
