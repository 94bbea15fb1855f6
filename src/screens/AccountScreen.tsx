import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ActionRow, InfoRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { Confirmation } from '@/components/sheet/Confirmation';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheet } from '@/components/sheet/useSheet';
import { showToast } from '@/components/Toast';
import { AuthenticationErrorNotice } from '@/features/account/AuthenticationErrorNotice';
import type { RootScreenProps } from '@/navigation/types';
import { AuthenticationError } from '@/services/authentication';
import { useServices } from '@/services/servicesContext';
import { SIGNED_OUT_STATE, useAccountState, useAccountStore } from '@/state/accountState';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { authentication } = useServices();
  const accountStore = useAccountStore();
  const email = useAccountState().account?.email ?? '';
  const sheet = useSheet();

  function endSession(message: string): void {
    accountStore.setState(SIGNED_OUT_STATE);
    showToast(message);
    sheet.close(() => navigation.goBack());
  }

  const signOutMutation = useMutation({
    mutationFn: authentication.signOut,
    onSuccess: () => endSession('Signed out'),
  });
  const deleteMutation = useMutation({
    mutationFn: authentication.deleteAccount,
    onSuccess: () => endSession('Account deleted'),
  });
  const needsSignIn =
    deleteMutation.error instanceof AuthenticationError &&
    deleteMutation.error.code === 'sign-in-required';

  function signInAgain(): void {
    sheet.close(() => {
      deleteMutation.reset();
      navigation.navigate('SignIn', { email });
    });
  }

  return (
    <Screen>
      <ScreenTitle title="Account" subtitle="It holds your subscription and nothing else." />
      <RowGroup>
        <InfoRow
          leading={<IconTile icon={User} size="small" />}
          label="Signed in as"
          description={email}
        />
      </RowGroup>
      <RowGroup footnote="Either way, your endings stay on this phone.">
        <ActionRow
          icon={LogOut}
          label="Sign out"
          trailing={null}
          disabled={signOutMutation.isPending || signOutMutation.isSuccess}
          onPress={signOutMutation.mutate}
        />
        <ActionRow
          icon={Trash}
          label="Delete account"
          isDestructive
          trailing={null}
          onPress={sheet.open}
        />
      </RowGroup>
      <AuthenticationErrorNotice error={signOutMutation.error} />
      <Sheet controller={sheet} title="Delete your account?">
        <Confirmation
          message="Your email address and Premium record are erased from our server. This doesn't stop payments: cancel any subscription in your app store first."
          confirmLabel={needsSignIn ? 'Sign in again' : 'Delete my account'}
          confirmVariant={needsSignIn ? 'primary' : 'danger'}
          isBusy={deleteMutation.isPending}
          onConfirm={needsSignIn ? signInAgain : deleteMutation.mutate}
          onCancel={sheet.close}
        >
          <AuthenticationErrorNotice error={deleteMutation.error} />
        </Confirmation>
      </Sheet>
    </Screen>
  );
}
