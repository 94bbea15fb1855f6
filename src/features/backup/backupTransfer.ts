import type { Database } from '@/database/database';
import { exportJournal, type ImportCounts, planImport } from '@/database/journal';
import { getToday } from '@/lib/dates';
import type { ShareOutcome } from '@/services/files';
import type { Services } from '@/services/services';

import { type Backup, BackupError, decodeBackup, encodeBackup } from './backupFile';

const MAX_BACKUP_SIZE_BYTES = 50_000_000;

export interface RestorePreview {
  backup: Backup;
  counts: ImportCounts;
}

export async function shareBackup(
  database: Database,
  { mediaStore, shareSheet }: Services,
): Promise<ShareOutcome> {
  const bytes = encodeBackup(await exportJournal(database), new Date());
  const uri = await mediaStore.put(`Lastleaf-backup-${getToday()}.json`, [bytes]);
  return shareSheet.shareFile({ uri, mimeType: 'application/json' });
}

/** Reads and validates the file that the reader picks. Resolves to null if they pick none. */
export async function pickBackup(
  database: Database,
  { createUuid, filePicker, mediaStore }: Services,
): Promise<RestorePreview | null> {
  const file = await filePicker.pickFile();
  if (file === null) return null;
  try {
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) throw new BackupError({ code: 'too-large' });
    const backup = decodeBackup(await mediaStore.get(file.uri));
    const { counts } = await planImport(database, backup, createUuid);
    return { backup, counts };
  } finally {
    await mediaStore.remove(file.uri);
  }
}
