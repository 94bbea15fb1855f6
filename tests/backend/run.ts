import express from 'express';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../../dev/firebase/addresses';
import { startBackend } from '../../dev/firebase/backend';
import { CALLER_CODES_PER_HOUR } from './support/settings';

/** Returns Jest's exit code. This script's arguments are passed on to Jest. */
async function runJest(backendUrl: string): Promise<number> {
  const configPath = path.join(__dirname, 'jest.config.js');
  const jestProcess = spawn(
    process.execPath,
    [require.resolve('jest/bin/jest'), `--config=${configPath}`, ...process.argv.slice(2)],
    { stdio: 'inherit', env: { ...process.env, BACKEND_URL: backendUrl } },
  );
  await once(jestProcess, 'exit');
  return jestProcess.exitCode ?? 1;
}

async function runBackendTests(): Promise<void> {
  const backend = startBackend({ callerCodesPerHour: CALLER_CODES_PER_HOUR });
  const server = express().use(backend.router).listen(0, LOOPBACK_HOST);
  try {
    await Promise.all([backend.ready, once(server, 'listening')]);
    const { port } = z.object({ port: z.number() }).parse(server.address());
    process.exitCode = await runJest(`http://${LOOPBACK_HOST}:${port}`);
  } finally {
    server.close();
    await backend.stop();
  }
}

runBackendTests().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
