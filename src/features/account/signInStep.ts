import type { Account } from '@/domain/account';

export interface SignInStep {
  name: 'email' | 'code' | 'password' | 'create-account' | 'reset-sent';
  /** The address typed so far, which carries over between steps. */
  email: string;
}

export interface SignInStepProps {
  email: string;
  onChangeStep: (step: SignInStep) => void;
  /** Runs a sign-in request, stores its account and leaves the screen. */
  signIn: (request: () => Promise<Account>) => Promise<void>;
}

export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'Email',
  placeholder: 'reader@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
