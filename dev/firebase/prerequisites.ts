import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { EMULATORS, LOOPBACK_HOST } from './addresses';
import { SMTP_PORT } from './smtpServer';

const REQUIRED_PORTS = [
  ...Object.values(EMULATORS).flatMap((emulator) => ('port' in emulator ? [emulator.port] : [])),
  EMULATORS.firestore.websocketPort,
  SMTP_PORT,
];

async function assertJavaInstalled(): Promise<void> {
  try {
    await promisify(execFile)('java', ['-version']);
  } catch (error) {
    throw new Error('`java -version` failed. Install Java 17 or later and add it to PATH.', {
      cause: error,
    });
  }
}

async function assertPortAvailable(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, such as another \`npm run dev\`.`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}

export async function checkPrerequisites(): Promise<void> {
  await assertJavaInstalled();
  for (const port of REQUIRED_PORTS) await assertPortAvailable(port);
}
