import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';

import type { SignInStepProps } from './signInStep';

export function ResetSentStep({ email, onChangeStep }: SignInStepProps): ReactElement {
  return (
    <Screen
      footer={
        <Button label="Back to sign in" onPress={() => onChangeStep({ name: 'password', email })} />
      }
    >
      <MessageView
        illustration={<IconTile icon={MailCheck} />}
        title="Check your email"
        message={`If ${email} has an account, a link to choose a new password is on its way.`}
      />
    </Screen>
  );
}
