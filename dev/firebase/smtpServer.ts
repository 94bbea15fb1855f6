import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './addresses';

export const SMTP_PORT = 2525;
export const SMTP_CREDENTIALS = { user: 'lastleaf', password: 'local-smtp-password' };

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** ISO 8601. */
  receivedAt: string;
}

interface SmtpServer {
  listen: () => Promise<void>;
  /** Newest first. */
  listMessages: () => InboxMessage[];
  close: () => Promise<void>;
}

/** Keeps mail in memory and relays none. It rejects recipients in the .invalid top-level domain. */
export function createSmtpServer(): SmtpServer {
  const messages: InboxMessage[] = [];

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) => {
      if (username === SMTP_CREDENTIALS.user && password === SMTP_CREDENTIALS.password) {
        return callback(null, { user: username });
      }
      callback(new Error(`Invalid credentials for username=${username}`));
    },
    onRcptTo: ({ address }, _session, callback) => {
      callback(address.endsWith('.invalid') ? new Error(`Unknown recipient ${address}`) : null);
    },
    onData: (stream, session, callback) => {
      simpleParser(stream).then((mail) => {
        messages.unshift({
          to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });

  return {
    listen: () =>
      new Promise((resolve, reject) => {
        server.on('error', reject);
        server.listen(SMTP_PORT, LOOPBACK_HOST, resolve);
      }),
    listMessages: () => messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
