import type { SqlConnection } from '@/services/sqlConnection';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrations';

/** Configures and migrates `connection`. On failure it closes it and leaves the file unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = createDatabase(connection);
  try {
    await database.execute('PRAGMA foreign_keys = ON');
    // Overwrites deleted and replaced text with zeros.
    await database.execute('PRAGMA secure_delete = ON');
    // Android has no temporary directory for VACUUM and large sorts.
    await database.execute('PRAGMA temp_store = MEMORY');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    connection.close();
    throw error;
  }
}
