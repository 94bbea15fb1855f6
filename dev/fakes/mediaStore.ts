import type { MediaStore } from '@/services/files';

import type { ConditionsStore } from './conditions';

export interface FakeMediaStore extends MediaStore {
  /** Keyed by URI. */
  files: Map<string, Uint8Array>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeMediaStore(conditions: ConditionsStore): FakeMediaStore {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    put: async (fileName, chunks) => {
      const writtenChunks: Uint8Array[] = [];
      for await (const chunk of chunks) {
        if (conditions.getState().storage === 'full')
          throw new Error('ENOSPC: no space left on device');
        writtenChunks.push(chunk);
      }
      const uri = `file:///cache/${fileName}`;
      files.set(uri, concatenateChunks(writtenChunks));
      return uri;
    },
    get: (uri) => {
      const bytes = files.get(uri);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`ENOENT: uri=${uri}`));
    },
    remove: (uri) => {
      files.delete(uri);
      return Promise.resolve();
    },
    clear: () => Promise.resolve(files.clear()),
  };
}
