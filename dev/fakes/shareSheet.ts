import type { SharedFile, ShareSheet } from '@/services/files';

import type { ConditionsStore } from './conditions';

export function createFakeShareSheet(
  conditions: ConditionsStore,
  receiveFile: (file: SharedFile) => Promise<void>,
): ShareSheet {
  return {
    shareFile: async (file) => {
      const { sharing } = conditions.getState();
      if (sharing === 'rejected') throw new Error(`No activity accepts mimeType=${file.mimeType}`);
      if (sharing === 'shared') await receiveFile(file);
      return sharing;
    },
  };
}
