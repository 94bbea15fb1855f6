import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gem from 'lucide-react-native/icons/gem';
import User from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { describeEntitlement } from '@/features/premium/entitlementText';
import { isPremium } from '@/features/premium/trustedEntitlement';
import { useEntitlement, useEntitlementCheck } from '@/features/premium/useEntitlement';
import type { RootNavigation } from '@/navigation/types';
import { useAccountState } from '@/state/accountState';

export function PremiumRowGroup(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { account } = useAccountState();
  const entitlement = useEntitlement();
  useEntitlementCheck();

  return (
    <RowGroup title="Premium">
      <ActionRow
        icon={BookOpen}
        label="Export Book of Endings"
        onPress={() => navigation.navigate(isPremium(entitlement) ? 'Export' : 'Premium')}
      />
      <ActionRow
        icon={Gem}
        label="Premium"
        value={describeEntitlement(entitlement)}
        onPress={() => navigation.navigate('Premium')}
      />
      <ActionRow
        icon={User}
        label="Account"
        value={account?.email ?? 'Sign in'}
        onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
      />
    </RowGroup>
  );
}
