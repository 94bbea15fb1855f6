import Share from 'react-native-share';

import type { SharedFile, ShareOutcome, ShareSheet } from '@/services/files';

async function shareFile({ uri, mimeType }: SharedFile): Promise<ShareOutcome> {
  const result = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  return result.success ? 'shared' : 'dismissed';
}

/** On Android, `shareFile` resolves when a target is chosen, before the target reads the file. */
export const shareSheet: ShareSheet = { shareFile };
