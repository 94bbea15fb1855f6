import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PROJECT_ID } from './addresses';
import { LOG_DIRECTORY, LOG_PATH, ROOT_DIRECTORY } from './paths';

const POLL_INTERVAL_MS = 200;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const READY_LINE = 'emulators-ready';

/**
 * The CLI runs this script once the emulators are up, and stops them when it exits. `cat` exits when
 * its stdin pipe closes, so the emulators also stop when this process is killed.
 */
const KEEP_ALIVE_SCRIPT = `echo ${READY_LINE} && cat`;

const CLI_ARGUMENTS = [
  'emulators:exec',
  `--config=${path.join(ROOT_DIRECTORY, 'firebase.json')}`,
  `--project=${PROJECT_ID}`,
  '--only=auth,firestore,functions',
  '--non-interactive',
  KEEP_ALIVE_SCRIPT,
];

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // In seconds. The default of 10 is too short while Metro builds its first bundle.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

export interface Emulators {
  waitUntilReady: (signal: AbortSignal) => Promise<void>;
  stop: () => Promise<void>;
}

export async function spawnEmulators(): Promise<Emulators> {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logDescriptor = openSync(LOG_PATH, 'w');
  const cli = spawn('firebase', CLI_ARGUMENTS, {
    // The CLI writes its debug logs to the working directory.
    cwd: LOG_DIRECTORY,
    env: { ...process.env, ...CLI_ENVIRONMENT },
    stdio: ['pipe', logDescriptor, logDescriptor],
    // Keeps Ctrl-C from reaching the CLI: on a second SIGINT it exits and leaves Java running.
    detached: true,
  });
  closeSync(logDescriptor);

  try {
    await once(cli, 'spawn');
  } catch (error) {
    throw new Error('`firebase` is not on PATH. Run `npm install -g firebase-tools@14.27.0`.', {
      cause: error,
    });
  }

  const hasExited = (): boolean => cli.exitCode !== null || cli.signalCode !== null;

  return {
    waitUntilReady: async (signal) => {
      while (!hasExited()) {
        const log = await readFile(LOG_PATH, 'utf8');
        if (log.split('\n').includes(READY_LINE)) return;
        await sleep(POLL_INTERVAL_MS, undefined, { signal });
      }
      throw new Error(`The Firebase CLI exited with code=${cli.exitCode}. See ${LOG_PATH}`);
    },
    stop: async () => {
      if (hasExited()) return;
      cli.stdin?.destroy();
      // A CLI that hangs during startup never runs the script.
      const timer = setTimeout(() => cli.kill('SIGTERM'), SHUTDOWN_TIMEOUT_MS);
      await once(cli, 'exit');
      clearTimeout(timer);
    },
  };
}
