import path from 'node:path';

export const RELEASE_ENTRY = 'index.ts';
const FORBIDDEN_DIRECTORIES = ['dev', 'tests'];

/**
 * Throws if a release bundle contains development or test code. `sources` is the file list of its
 * source map, in which Expo writes each path from the project root: `/src/App.tsx`.
 */
export function assertReleaseSources(sources: string[]): void {
  const filePaths = sources.map((source) => path.posix.join('/', source.replaceAll('\\', '/')));

  // Without this check, a change in Expo's path format would let every file pass.
  if (!filePaths.includes(`/${RELEASE_ENTRY}`)) {
    throw new Error(`sources must include /${RELEASE_ENTRY}, got paths such as ${sources.at(-1)}`);
  }

  const forbiddenPaths = filePaths.filter((filePath) =>
    FORBIDDEN_DIRECTORIES.some((directory) => filePath.startsWith(`/${directory}/`)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The release bundle must not contain ${forbiddenPaths.join(', ')}`);
  }
}
