import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const environmentSchema = z.object({ PATH: z.string(), CHROMIUM_PATH: z.string().optional() });

function findChromium(): string {
  const { PATH, CHROMIUM_PATH } = environmentSchema.parse(process.env);
  if (CHROMIUM_PATH) return CHROMIUM_PATH;

  const directories = PATH.split(path.delimiter);
  const executablePath = directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install one or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Playwright launch options for the installed Chromium. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
