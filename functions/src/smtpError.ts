import { z } from 'zod';

const smtpErrorSchema = z.object({
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
});

/** Returns the loggable fields of a Nodemailer error. Its others can quote the recipient. */
export function redactSmtpError(error: unknown): z.infer<typeof smtpErrorSchema> {
  return smtpErrorSchema.safeParse(error).data ?? {};
}
