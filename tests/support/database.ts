import initSqlJs from 'sql.js';

import { importJournal } from '@/database/journal';
import { openDatabase } from '@/database/openDatabase';
import type { Journal } from '@/domain/journal';

import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { createId } from './builders';

export async function createConnection(file?: Uint8Array) {
  return createSqlJsConnection(await initSqlJs(), file);
}

/** Opens a migrated in-memory database that holds the presets, `feelings` and `endings`. */
export async function createTestDatabase({ feelings = [], endings = [] }: Partial<Journal> = {}) {
  const connection = await createConnection();
  const database = await openDatabase(connection);
  await importJournal(database, { feelings, endings }, createId);
  return { connection, database };
}
