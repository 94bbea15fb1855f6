import { ByteQueue } from '@/lib/byteQueue';
import type { MediaStore } from '@/services/files';

import type { ConditionsStore } from './conditions';

export interface FakeMediaStore extends MediaStore {
  /** Keyed by URI. */
  files: Map<string, Uint8Array>;
}

export function createFakeMediaStore(conditions: ConditionsStore): FakeMediaStore {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    put: async (fileName, chunks) => {
      const writtenBytes = new ByteQueue();
      for await (const chunk of chunks) {
        if (conditions.getState().storage === 'full')
          throw new Error('ENOSPC: no space left on device');
        writtenBytes.enqueue(chunk);
      }
      const uri = `file:///cache/${fileName}`;
      files.set(uri, writtenBytes.dequeueAll());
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
