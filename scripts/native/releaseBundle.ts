import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { assertReleaseSources, RELEASE_ENTRY } from './bundleSources';
import { OUTPUT_DIRECTORY, runCommand, runNodeModule } from './commands';

interface BundleSummary {
  sourceCount: number;
  bytecodeSizeBytes: number;
}

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) throw new Error(`hermesc has no build for platform=${process.platform}`);
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  return path.join(packageDirectory, 'hermesc', relativePath);
}

/** Bundles index.ts as Gradle and Xcode do, checks its file list and compiles it to bytecode. */
export function buildReleaseBundle(platform: string): BundleSummary {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(directory, 'index.hbc');
  mkdirSync(directory, { recursive: true });

  runNodeModule('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', RELEASE_ENTRY],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', directory],
  ]);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  assertReleaseSources(sources);

  runCommand(getHermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return { sourceCount: sources.length, bytecodeSizeBytes: statSync(bytecodePath).size };
}
