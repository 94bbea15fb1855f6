import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { TextField } from '@/components/TextField';
import { useSchemaForm } from '@/components/useSchemaForm';
import { useServices } from '@/services/servicesContext';

import { AuthenticationErrorNotice } from './AuthenticationErrorNotice';
import { emailSchema } from './credentials';
import { EMAIL_FIELD_PROPS, type SignInStepProps } from './signInStep';

export function EmailStep({ email: initialEmail, onChangeStep }: SignInStepProps): ReactElement {
  const { authentication } = useServices();
  const sendCodeMutation = useMutation({ mutationFn: authentication.sendSignInCode });
  const { control, getValues, submitForm } = useSchemaForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: initialEmail },
    isBusy: sendCodeMutation.isPending,
    onSubmit: ({ email }) =>
      sendCodeMutation.mutate(email, { onSuccess: () => onChangeStep({ name: 'code', email }) }),
  });

  return (
    <Screen
      footer={
        <>
          <Button
            label="Email me a code"
            isBusy={sendCodeMutation.isPending}
            onPress={submitForm}
          />
          <Button
            variant="text"
            label="Use a password instead"
            onPress={() => onChangeStep({ name: 'password', email: getValues('email') })}
          />
        </>
      }
    >
      <ScreenTitle
        title="Sign in"
        subtitle="An account is only for Premium. Your endings stay on this phone."
      />
      <TextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <AuthenticationErrorNotice error={sendCodeMutation.error} />
    </Screen>
  );
}
