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
  const signInMutation = useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      signIn(() => authentication.signInWithPassword(email, password)),
  });
  const resetMutation = useMutation({
    mutationFn: authentication.sendPasswordReset,
    onMutate: signInMutation.reset,
  });
  const form = useSchemaForm({
    schema: z.object({ email: emailSchema, password: passwordSchema }),
    defaultValues: { email: initialEmail, password: '' },
    isBusy: signInMutation.isPending,
    onSubmit: signInMutation.mutate,
  });
  const openStep = (name: SignInStep['name']): void =>
    onChangeStep({ name, email: form.getValues('email') });

  function requestReset(): void {
    const email = emailSchema.safeParse(form.getValues('email')).data;
    if (email === undefined) void form.trigger('email', { shouldFocus: true });
    else
      resetMutation.mutate(email, { onSuccess: () => onChangeStep({ name: 'reset-sent', email }) });
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Sign in" isBusy={signInMutation.isPending} onPress={form.submitForm} />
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
      <AuthenticationErrorNotice error={signInMutation.error ?? resetMutation.error} />
      <View style={layout.spread}>
        <Button
          variant="text"
          label="Forgot password?"
          isBusy={resetMutation.isPending}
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
