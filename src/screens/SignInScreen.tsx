import { usePreventRemove } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useRef, useState } from 'react';

import { showToast } from '@/components/Toast';
import type { Account } from '@/domain/account';
import { CodeStep } from '@/features/account/CodeStep';
import { CreateAccountStep } from '@/features/account/CreateAccountStep';
import { EmailStep } from '@/features/account/EmailStep';
import { PasswordStep } from '@/features/account/PasswordStep';
import { ResetSentStep } from '@/features/account/ResetSentStep';
import type { SignInStep, SignInStepProps } from '@/features/account/signInStep';
import type { RootScreenProps } from '@/navigation/types';
import { useAccountStore } from '@/state/accountState';

const STEP_COMPONENTS: Record<SignInStep['name'], ComponentType<SignInStepProps>> = {
  email: EmailStep,
  code: CodeStep,
  password: PasswordStep,
  'create-account': CreateAccountStep,
  'reset-sent': ResetSentStep,
};

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const accountStore = useAccountStore();
  const [step, setStep] = useState<SignInStep>({ name: 'email', email: route.params?.email ?? '' });
  const Step = STEP_COMPONENTS[step.name];
  const hasSignedInRef = useRef(false);

  // Back returns to the first step before it leaves the screen.
  usePreventRemove(step.name !== 'email', ({ data: { action } }) => {
    if (hasSignedInRef.current || !navigation.isFocused()) navigation.dispatch(action);
    else setStep({ ...step, name: 'email' });
  });

  async function signIn(request: () => Promise<Account>): Promise<void> {
    accountStore.setState({ account: await request() });
    hasSignedInRef.current = true;
    showToast('Signed in');
    if (navigation.isFocused()) navigation.goBack();
  }

  return <Step email={step.email} onChangeStep={setStep} signIn={signIn} />;
}
