import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useSchemaForm } from '@/components/useSchemaForm';
import { useServices } from '@/services/servicesContext';
import { layout } from '@/theme/layout';

import { AuthenticationErrorNotice } from './AuthenticationErrorNotice';
import { emailSchema, passwordSchema } from './credentials';
import { type Credentials, PasswordFields } from './PasswordFields';
import type { SignInStep, SignInStepProps } from './signInStep';

export function PasswordStep({
  email: initialEmail,
  onChangeStep,
  signIn,
}: SignInStepProps): ReactElement {
  const { authentication } = useServices();
  const signingIn = useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      signIn(() => authentication.signInWithPassword(email, password)),
  });
  const resetting = useMutation({
    mutationFn: authentication.sendPasswordReset,
    onMutate: signingIn.reset,
  });
  const form = useSchemaForm({
    schema: z.object({ email: emailSchema, password: passwordSchema }),
    defaultValues: { email: initialEmail, password: '' },
    isBusy: signingIn.isPending,
    onSubmit: signingIn.mutate,
  });
  const openStep = (name: SignInStep['name']): void =>
    onChangeStep({ name, email: form.getValues('email') });

  function requestReset(): void {
    const email = emailSchema.safeParse(form.getValues('email')).data;
    if (email === undefined) void form.trigger('email', { shouldFocus: true });
    else resetting.mutate(email, { onSuccess: () => onChangeStep({ name: 'reset-sent', email }) });
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Sign in" isBusy={signingIn.isPending} onPress={form.submitForm} />
          <Button
            variant="text"
            label="Email me a code instead"
            onPress={() => openStep('email')}
          />
        </>
      }
    >
      <ScreenTitle title="Sign in" subtitle="With your email address and password." />
      <PasswordFields form={form} isNewPassword={false} />
      <AuthenticationErrorNotice error={signingIn.error ?? resetting.error} />
      <View style={layout.spread}>
        <Button
          variant="text"
          label="Forgot password?"
          isBusy={resetting.isPending}
          onPress={requestReset}
        />
        <Button
          variant="text"
          label="Create an account"
          onPress={() => openStep('create-account')}
        />
      </View>
    </Screen>
  );
}
