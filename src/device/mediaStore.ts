import { toBase64 } from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';

import type { MediaStore } from '@/services/files';

import {
  getCachePath,
  readFileBytes,
  removePath,
  TEMPORARY_DIRECTORY_NAMES,
  toFilePath,
  toFileUri,
} from './fileSystem';

async function writeFile(
  fileName: string,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<string> {
  const path = getCachePath(TEMPORARY_DIRECTORY_NAMES.exportedFiles, fileName);
  try {
    // Creates the parent directory and truncates an existing file.
    await BlobUtil.fs.writeFile(path, '', 'utf8');
    for await (const chunk of chunks) {
      await BlobUtil.fs.appendFile(path, toBase64(chunk), 'base64');
    }
  } catch (error) {
    await removePath(path);
    throw error;
  }
  return toFileUri(path);
}

async function readFile(uri: string): Promise<Uint8Array> {
  return readFileBytes(toFilePath(uri));
}

async function removeFile(uri: string): Promise<void> {
  await removePath(toFilePath(uri));
}

async function removeTemporaryFiles(): Promise<void> {
  const directoryNames = Object.values(TEMPORARY_DIRECTORY_NAMES);
  await Promise.all(directoryNames.map((name) => removePath(getCachePath(name))));
}

export const mediaStore: MediaStore = {
  put: writeFile,
  get: readFile,
  remove: removeFile,
  clear: removeTemporaryFiles,
};
