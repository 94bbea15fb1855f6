import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { HeaderBar } from '@/components/HeaderBar';
import { InfoRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Entitlement } from '@/domain/entitlement';
import { formatLongDate } from '@/lib/dates';
import type { RootNavigation } from '@/navigation/types';

import { PLAN_NAMES, STATUS_NAMES } from './entitlementText';
import { PremiumHero } from './PremiumHero';
import { getEntitlementNotice } from './premiumNotices';

const TITLE = 'Premium is yours';

export function SubscriptionView({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { status, plan, currentPeriodEnd } = entitlement;
  useAnnouncement(TITLE);

  return (
    <Screen
      header={<HeaderBar title="Premium" backLabel="Close" />}
      footer={
        <Button
          icon={BookOpen}
          label="Export Book of Endings"
          onPress={() => navigation.replace('Export')}
        />
      }
    >
      <PremiumHero title={TITLE} notice={getEntitlementNotice(entitlement)} />
      <RowGroup footnote="Change or cancel it in your app store's subscription settings.">
        <InfoRow label="Status" value={STATUS_NAMES[status]} />
        {plan !== null && <InfoRow label="Plan" value={PLAN_NAMES[plan]} />}
        {currentPeriodEnd !== null && (
          <InfoRow label="Paid until" value={formatLongDate(currentPeriodEnd)} />
        )}
      </RowGroup>
    </Screen>
  );
}
