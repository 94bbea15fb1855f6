/** Checks everything in the native builds that needs neither Xcode nor the Android SDK. */
import { rmSync } from 'node:fs';
import path from 'node:path';

import { verifyAutolinking } from './native/autolinking';
import { OUTPUT_DIRECTORY, PROJECT_ROOT, runNodeModule } from './native/commands';
import { buildReleaseBundle } from './native/releaseBundle';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1_000_000;

function runCodegen(): void {
  runNodeModule('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', PROJECT_ROOT],
    ...['--targetPlatform', 'all'],
    ...['--outputPath', path.join(OUTPUT_DIRECTORY, 'codegen')],
  ]);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

const dependencyCount = verifyAutolinking(PLATFORMS);
console.log(`autolinking: ${dependencyCount} native dependencies link on both platforms`);

runCodegen();
console.log('codegen: generated for both platforms');

for (const platform of PLATFORMS) {
  console.log(`${platform}: building the release bundle`);
  const { sourceCount, bytecodeSizeBytes } = buildReleaseBundle(platform);
  const megabytes = (bytecodeSizeBytes / BYTES_PER_MEGABYTE).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode from ${sourceCount} files`);
}
