import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '@/domain/account';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, like reader@example.com'));

export const passwordSchema = z.string().min(1, 'Enter your password');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

/** Accepts a code pasted with spaces, hyphens or surrounding words, and full-width digits. */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\D/g, ''))
  .length(SIGN_IN_CODE_LENGTH, `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email`);
