import { fromBase64 } from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';
import { z } from 'zod';

const FILE_URI_PREFIX = 'file://';

/** Subdirectories of the cache directory, the only private one that react-native-share can read. */
export const TEMPORARY_DIRECTORY_NAMES = {
  exportedFiles: 'exports',
  pagePhotos: 'photos',
  // expo-document-picker chooses this name.
  pickedFiles: 'DocumentPicker',
};

export function getCachePath(...segments: string[]): string {
  return [BlobUtil.fs.dirs.CacheDir, ...segments].join('/');
}

export function toFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  if (!uri.startsWith(FILE_URI_PREFIX)) {
    throw new TypeError(`uri must start with ${FILE_URI_PREFIX}, got ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}

export async function readFileBytes(path: string): Promise<Uint8Array> {
  return fromBase64(z.string().parse(await BlobUtil.fs.readFile(path, 'base64')));
}

/** `mkdir` alone rejects when the directory exists. */
export async function ensureDirectory(path: string): Promise<void> {
  if (!(await BlobUtil.fs.exists(path))) await BlobUtil.fs.mkdir(path);
}

/** Deletes a file or a directory tree. On Android, `unlink` alone rejects for a missing path. */
export async function removePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}
