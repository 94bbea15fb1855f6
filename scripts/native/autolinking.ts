import { z } from 'zod';

import packageJson from '../../package.json';
import { runNodeModule } from './commands';

const packagesSchema = z.array(z.object({ name: z.string() }));
const verificationSchema = z.object({ dependencies: packagesSchema, duplicates: packagesSchema });
const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });

function runAutolinking(command: string, platform: string): unknown {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runNodeModule('expo/bin/autolinking', args));
}

function listLinkedPackages(platform: string): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve', platform));
  const config = reactNativeConfigSchema.parse(runAutolinking('react-native-config', platform));
  return [...modules.map((module) => module.packageName), ...Object.keys(config.dependencies)];
}

/**
 * Throws unless each native package is installed once, and each native dependency of the app links
 * on all `platforms`. Returns the number of those dependencies.
 */
export function verifyAutolinking(platforms: string[]): number {
  // The verify command exits with status 0 even when it finds duplicates.
  const { dependencies, duplicates } = verificationSchema.parse(runAutolinking('verify', 'native'));
  if (duplicates.length > 0) {
    const duplicateNames = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`Native packages are installed more than once: ${duplicateNames}`);
  }

  const packageNames = dependencies
    .map(({ name }) => name)
    .filter((name) => name in packageJson.dependencies && name !== 'react-native');
  for (const platform of platforms) {
    const linkedNames = listLinkedPackages(platform);
    const unlinkedNames = packageNames.filter((name) => !linkedNames.includes(name));
    if (unlinkedNames.length > 0) {
      throw new Error(`Not linked on platform=${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  return packageNames.length;
}
