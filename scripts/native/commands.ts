import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output/native');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `command` in the project root with Expo offline, and returns its standard output. */
export function runCommand(command: string, args: string[]): string {
  const { error, status, signal, stdout, stderr } = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) throw error;
  if (status !== 0) {
    const commandLine = [command, ...args].join(' ');
    throw new Error(`${commandLine} exited with status=${status ?? signal}\n${stdout}${stderr}`);
  }
  return stdout;
}

/** Runs the script at `modulePath`, such as `expo/bin/cli`, with the current Node executable. */
export function runNodeModule(modulePath: string, args: string[]): string {
  return runCommand(process.execPath, [require.resolve(modulePath), ...args]);
}
