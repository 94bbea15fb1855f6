import { randomUUID } from 'node:crypto';

import type { InboxMessage } from '../../../dev/firebase/smtpServer';
import { getBackendUrl } from './settings';

export function createEmail(): string {
  return `reader-${randomUUID()}@example.com`;
}

export async function listMessages(email: string): Promise<InboxMessage[]> {
  const response = await fetch(`${getBackendUrl()}/inbox`);
  const messages: InboxMessage[] = await response.json();
  return messages.filter((message) => message.to === email);
}

export async function readLatestCode(email: string): Promise<string> {
  const [message] = await listMessages(email);
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No code was mailed to email=${email}`);
  return code;
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
