import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { useSchemaForm } from '@/components/useSchemaForm';
import { useServices } from '@/services/servicesContext';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/metrics';
import { BAR_MAX_FONT_SCALE, typography } from '@/theme/typography';

import { AuthenticationErrorNotice } from './AuthenticationErrorNotice';
import { signInCodeSchema } from './credentials';
import type { SignInStepProps } from './signInStep';

export function CodeStep({ email, onChangeStep, signIn }: SignInStepProps): ReactElement {
  const { authentication } = useServices();
  const signInMutation = useMutation({
    mutationFn: (code: string) => signIn(() => authentication.signInWithCode(email, code)),
    // The number pad has no return key, and it would cover the error.
    onError: () => Keyboard.dismiss(),
  });
  const { control, reset, submitForm } = useSchemaForm({
    schema: z.object({ code: signInCodeSchema }),
    defaultValues: { code: '' },
    isBusy: signInMutation.isPending,
    onSubmit: ({ code }) => signInMutation.mutate(code),
  });
  const resendMutation = useMutation({
    mutationFn: () => authentication.sendSignInCode(email),
    onMutate: () => {
      Keyboard.dismiss();
      signInMutation.reset();
    },
    onSuccess: () => {
      reset();
      showToast('A new code is on its way');
    },
  });

  const completeCode = signInCodeSchema.safeParse(useWatch({ control, name: 'code' })).data;
  const submitCompleteCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (completeCode !== undefined) submitCompleteCode();
  }, [completeCode]);

  return (
    <Screen
      footer={<Button label="Sign in" isBusy={signInMutation.isPending} onPress={submitForm} />}
    >
      <ScreenTitle
        title="Check your email"
        subtitle={`We sent a code to ${email}. It works once, for 10 minutes.`}
      />
      <View>
        <TextField
          control={control}
          name="code"
          label="Six-digit code"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.code}
        />
        <View style={layout.spread}>
          <Button
            variant="text"
            label="Send a new code"
            isBusy={resendMutation.isPending}
            onPress={resendMutation.mutate}
          />
          <Button
            variant="text"
            label="Change address"
            onPress={() => onChangeStep({ name: 'email', email })}
          />
        </View>
      </View>
      <AuthenticationErrorNotice error={signInMutation.error ?? resendMutation.error} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.codeInput, minHeight: sizes.messageTile, textAlign: 'center' },
});
