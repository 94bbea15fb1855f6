import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const accountSchema = z.object({ userId: z.string(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;
