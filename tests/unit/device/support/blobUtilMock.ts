import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const containerDirectory = mkdtempSync(path.join(tmpdir(), 'lastleaf-'));

afterEach(() => rmSync(containerDirectory, { recursive: true, force: true }));

async function writeFile(filePath: string, data: string, encoding: BufferEncoding) {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, data, encoding);
}

async function createDirectory(directoryPath: string) {
  if (existsSync(directoryPath)) throw new Error(`EEXIST: ${directoryPath}`);
  await fs.mkdir(directoryPath, { recursive: true });
}

/**
 * react-native-blob-util on a temporary directory. Like the native module, it takes plain paths,
 * and rejects `mkdir` for an existing path and `unlink` for a missing one.
 */
export const blobUtilMock = {
  fs: {
    dirs: {
      CacheDir: path.join(containerDirectory, 'Caches'),
      LibraryDir: path.join(containerDirectory, 'Library'),
    },
    appendFile: jest.fn(fs.appendFile),
    exists: async (filePath: string) => existsSync(filePath),
    mkdir: createDirectory,
    readFile: fs.readFile,
    stat: fs.stat,
    unlink: (filePath: string) => fs.rm(filePath, { recursive: true }),
    writeFile,
  },
  ios: { excludeFromBackupKey: jest.fn((filePath: string) => fs.access(filePath)) },
};
