import { createTransport } from 'nodemailer';

import {
  MAIL_FROM_ADDRESS,
  SMTP_ALLOW_PLAINTEXT,
  SMTP_HOST,
  SMTP_PASSWORD,
  SMTP_PORT,
  SMTP_USER,
} from './parameters';
import type { MessageContent } from './signInMessage';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

export async function sendMail(recipient: string, content: MessageContent): Promise<void> {
  const transport = createTransport({
    host: SMTP_HOST.value(),
    port: SMTP_PORT.value(),
    secure: SMTP_PORT.value() === IMPLICIT_TLS_PORT,
    requireTLS: !SMTP_ALLOW_PLAINTEXT.value(),
    auth: { user: SMTP_USER.value(), pass: SMTP_PASSWORD.value() },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    ...content,
    from: { name: 'Lastleaf', address: MAIL_FROM_ADDRESS.value() },
    to: recipient,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}
