import { PRESET_FEELINGS } from '@/domain/feeling';

import type { Database, SqlExecutor } from './database';
import { upsertFeelings } from './feelings';

/** `MIGRATIONS[n]` upgrades `user_version` n to n + 1. A released migration is never edited. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE feelings (
      id TEXT PRIMARY KEY,
      label TEXT NOT NULL,
      label_key TEXT NOT NULL UNIQUE,
      is_preset INTEGER NOT NULL,
      is_hidden INTEGER NOT NULL,
      sort_order INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE endings (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      author TEXT,
      isbn TEXT,
      ol_work_key TEXT,
      cover_id INTEGER,
      source TEXT NOT NULL,
      book_key TEXT NOT NULL,
      finished_on TEXT NOT NULL,
      saved_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      closing_line TEXT NOT NULL
    ) STRICT`,
    // Covers the shelf's query, which therefore reads no page that holds closing lines.
    `CREATE INDEX endings_by_shelf_order
      ON endings (finished_on, saved_at, id, title, author, cover_id, book_key)`,
    'CREATE INDEX endings_by_isbn ON endings (isbn)',
    'CREATE INDEX endings_by_ol_work_key ON endings (ol_work_key)',
    'CREATE INDEX endings_by_book_key ON endings (book_key)',
    `CREATE TABLE ending_feelings (
      ending_id TEXT NOT NULL REFERENCES endings (id) ON DELETE CASCADE,
      feeling_id TEXT NOT NULL REFERENCES feelings (id) ON DELETE CASCADE,
      position INTEGER NOT NULL,
      PRIMARY KEY (feeling_id, ending_id)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX ending_feelings_by_ending ON ending_feelings (ending_id, position)',
    `CREATE TABLE drafts (
      id TEXT PRIMARY KEY,
      updated_at TEXT NOT NULL,
      content TEXT NOT NULL
    ) STRICT`,
  ],
];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(version: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
}

async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Applies every pending migration in one transaction, and seeds a new database. */
export async function migrateDatabase(database: Database): Promise<void> {
  const version = await getSchemaVersion(database);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  if (version === MIGRATIONS.length) return;

  await database.runTransaction(async (transaction) => {
    for (const statement of MIGRATIONS.slice(version).flat()) await transaction.execute(statement);
    if (version === 0) await upsertFeelings(transaction, PRESET_FEELINGS);
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
