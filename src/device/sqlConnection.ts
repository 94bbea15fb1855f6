import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

import { ensureDirectory } from './fileSystem';

const DATABASE_FILE_NAME = 'lastleaf.sqlite';

/** op-sqlite resolves it against `Library` on iOS and against `databases` on Android. */
const DATABASE_DIRECTORY_NAME = 'journal';

/** Excludes the directory, so that SQLite's rollback journal and write-ahead log are covered. */
async function excludeDatabaseFromIosBackup(): Promise<void> {
  const directoryPath = `${BlobUtil.fs.dirs.LibraryDir}/${DATABASE_DIRECTORY_NAME}`;
  await ensureDirectory(directoryPath);
  await BlobUtil.ios.excludeFromBackupKey(directoryPath);
}

export async function openSqlConnection(): Promise<SqlConnection> {
  // On Android the manifest disables backup, and excludeFromBackupKey never settles.
  if (Platform.OS === 'ios') await excludeDatabaseFromIosBackup();

  const database = open({ name: DATABASE_FILE_NAME, location: DATABASE_DIRECTORY_NAME });

  return {
    async execute(sql: string, parameters?: SqlValue[]): Promise<unknown[]> {
      const result = await database.execute(sql, parameters);
      return result.rows;
    },
    close(): void {
      database.close();
    },
  };
}
