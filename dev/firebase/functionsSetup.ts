import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getEmulatorSettings, LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { FUNCTIONS_DIRECTORY, LOG_PATH } from './paths';
import { SMTP_CREDENTIALS, SMTP_PORT } from './smtpServer';

/** The HTTP status with which each loaded function rejects an empty, signed-out request. */
const WARM_UP_STATUSES = { sendSignInCode: 400, verifySignInCode: 400, getEntitlement: 401 };

function writeDotenvFile(fileName: string, values: Record<string, string | number>): Promise<void> {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${value}\n`);
  return writeFile(path.join(FUNCTIONS_DIRECTORY, fileName), lines.join(''));
}

/**
 * Every parameter and secret must be listed: the CLI prompts for a missing parameter even if it has
 * a default, and requests a missing secret from Secret Manager.
 */
export async function writeFunctionSettings(callerCodesPerHour: number): Promise<void> {
  await writeDotenvFile(`.env.${PROJECT_ID}`, {
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT,
    SMTP_ALLOW_PLAINTEXT: 'true',
    SMTP_USER: SMTP_CREDENTIALS.user,
    MAIL_FROM_ADDRESS: 'sign-in@lastleaf.test',
    CALLER_CODES_PER_HOUR: callerCodesPerHour,
  });
  await writeDotenvFile('.secret.local', {
    SMTP_PASSWORD: SMTP_CREDENTIALS.password,
    HASH_KEY: 'local-hash-key',
  });
}

export function buildFunctions(signal: AbortSignal): Promise<void> {
  const compilerArguments = [require.resolve('typescript/bin/tsc'), '-p', FUNCTIONS_DIRECTORY];
  return new Promise((resolve, reject) => {
    execFile(process.execPath, compilerArguments, { signal }, (error, diagnostics) => {
      if (!error) return resolve();
      reject(new Error(`functions/ failed to compile:\n${diagnostics}`, { cause: error }));
    });
  });
}

/** A function's first call starts its process, which can exceed the app's request timeout. */
export async function warmUpFunctions(signal: AbortSignal): Promise<void> {
  const { functionsUrl } = getEmulatorSettings(LOOPBACK_HOST);
  await Promise.all(
    Object.entries(WARM_UP_STATUSES).map(async ([name, expectedStatus]) => {
      const { status } = await fetch(`${functionsUrl}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: null }),
        signal,
      });
      if (status === expectedStatus) return;
      throw new Error(
        `${name} returned status=${status}, expected ${expectedStatus}. See ${LOG_PATH}`,
      );
    }),
  );
}
