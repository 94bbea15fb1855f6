import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { SchemaForm } from '@/components/useSchemaForm';

import { MIN_PASSWORD_LENGTH } from './credentials';
import { EMAIL_FIELD_PROPS } from './signInStep';

export interface Credentials {
  email: string;
  password: string;
}

interface PasswordFieldsProps {
  form: SchemaForm<Credentials>;
  isNewPassword: boolean;
}

export function PasswordFields({ form, isNewPassword }: PasswordFieldsProps): ReactElement {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <TextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        trailing={
          <Button
            variant="text"
            isCompact
            label={isPasswordVisible ? 'Hide' : 'Show'}
            accessibilityHint="Shows or hides the password"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
