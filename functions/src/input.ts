import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { CODE_LENGTH } from './signInCodes';

const MAX_EMAIL_LENGTH = 254;

const emailInputSchema = z.object({
  email: z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email()),
});

const codeInputSchema = z.object({
  code: z
    .string()
    // Accepts full-width digits, and the spaces, dashes and format characters of a pasted code.
    .transform((code) => code.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
    .pipe(z.string().length(CODE_LENGTH).regex(/^\d+$/)),
});

/** One error for a malformed, wrong, expired, used or exhausted code. */
export function createInvalidCodeError(): HttpsError {
  return new HttpsError('invalid-argument', 'code is not a valid sign-in code for email', {
    reason: 'invalid-code',
  });
}

export function parseEmail(data: unknown): string {
  const result = emailInputSchema.safeParse(data);
  if (result.success) return result.data.email;
  throw new HttpsError('invalid-argument', 'email must be an e-mail address', {
    reason: 'invalid-email',
  });
}

export function parseCode(data: unknown): string {
  const result = codeInputSchema.safeParse(data);
  if (result.success) return result.data.code;
  throw createInvalidCodeError();
}
