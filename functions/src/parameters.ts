import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params';

/** Applies to each function, and bounds its cost under excessive load. */
export const MAX_INSTANCE_COUNT = 10;

export const SMTP_HOST = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });

export const SMTP_PORT = defineInt('SMTP_PORT', {
  description: 'Port of the SMTP server: 465 uses implicit TLS, any other uses STARTTLS',
  default: 465,
});

export const SMTP_ALLOW_PLAINTEXT = defineBoolean('SMTP_ALLOW_PLAINTEXT', {
  description: 'Whether to send mail through an SMTP server that does not offer TLS',
  default: false,
});

export const SMTP_USER = defineString('SMTP_USER', { description: 'SMTP user name' });

export const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');

export const MAIL_FROM_ADDRESS = defineString('MAIL_FROM_ADDRESS', {
  description: 'Sender address of the sign-in mail',
});

export const CALLER_CODES_PER_HOUR = defineInt('CALLER_CODES_PER_HOUR', {
  description: 'Maximum number of sign-in codes that one IP address can request in an hour',
  default: 20,
});

export const HASH_KEY = defineSecret('HASH_KEY');
