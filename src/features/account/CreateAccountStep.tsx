import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useSchemaForm } from '@/components/useSchemaForm';
import { useServices } from '@/services/servicesContext';

import { AuthenticationErrorNotice } from './AuthenticationErrorNotice';
import { emailSchema, newPasswordSchema } from './credentials';
import { type Credentials, PasswordFields } from './PasswordFields';
import type { SignInStepProps } from './signInStep';

export function CreateAccountStep({
  email: initialEmail,
  onChangeStep,
  signIn,
}: SignInStepProps): ReactElement {
  const { authentication } = useServices();
  const createMutation = useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      signIn(() => authentication.createAccount(email, password)),
  });
  const form = useSchemaForm({
    schema: z.object({ email: emailSchema, password: newPasswordSchema }),
    defaultValues: { email: initialEmail, password: '' },
    isBusy: createMutation.isPending,
    onSubmit: createMutation.mutate,
  });

  return (
    <Screen
      footer={
        <>
          <Button
            label="Create account"
            isBusy={createMutation.isPending}
            onPress={form.submitForm}
          />
          <Button
            variant="text"
            label="I already have an account"
            onPress={() => onChangeStep({ name: 'password', email: form.getValues('email') })}
          />
        </>
      }
    >
      <ScreenTitle
        title="Create an account"
        subtitle="It holds your subscription and nothing else."
      />
      <PasswordFields form={form} isNewPassword />
      <AuthenticationErrorNotice error={createMutation.error} />
    </Screen>
  );
}
