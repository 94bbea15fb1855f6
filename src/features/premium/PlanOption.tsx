import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RadioIndicator } from '@/components/RadioIndicator';
import { PressableRow } from '@/components/Row';
import { type Plan, PLAN_MONTH_COUNTS } from '@/domain/entitlement';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { PLAN_NAMES } from './entitlementText';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(price);
}

export function PlanOption({
  plan,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const price = formatPrice(plan.price, plan.currencyCode);
  const monthlyPrice = `${formatPrice(plan.price / PLAN_MONTH_COUNTS[plan.id], plan.currencyCode)} a month`;

  return (
    <Card style={isSelected && styles.selected}>
      <PressableRow
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={`${PLAN_NAMES[plan.id]}, ${price}, ${monthlyPrice}`}
        disabled={isDisabled}
        onPress={onSelect}
        trailing={<AppText variant="button">{price}</AppText>}
      >
        <RadioIndicator isSelected={isSelected} />
        <View style={layout.fill}>
          <AppText variant="label">{PLAN_NAMES[plan.id]}</AppText>
          {plan.id !== 'monthly' && (
            <AppText variant="small" color="textSecondary">
              {monthlyPrice}
            </AppText>
          )}
        </View>
      </PressableRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ accent }) => ({
  selected: { borderColor: accent, boxShadow: `0 0 0 ${sizes.border}px ${accent}` },
}));
