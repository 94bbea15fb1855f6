import { getBookKey } from '@/domain/book';
import { type Draft, type Ending, endingSchema } from '@/domain/ending';

import type { Database, SqlExecutor } from './database';
import { deleteDraft } from './drafts';

const UPSERT_ENDINGS = `INSERT INTO endings (
  id, title, author, isbn, ol_work_key, cover_id, source, book_key,
  finished_on, saved_at, updated_at, closing_line
) SELECT
  value ->> '$.id', value ->> '$.book.title', value ->> '$.book.author', value ->> '$.book.isbn',
  value ->> '$.book.olWorkKey', value ->> '$.book.coverId', value ->> '$.book.source',
  value ->> '$.bookKey', value ->> '$.finishedOn', value ->> '$.savedAt', value ->> '$.updatedAt',
  value ->> '$.closingLine'
FROM json_each(?) WHERE true
ON CONFLICT (id) DO UPDATE SET
  title = excluded.title, author = excluded.author, isbn = excluded.isbn,
  ol_work_key = excluded.ol_work_key, cover_id = excluded.cover_id, source = excluded.source,
  book_key = excluded.book_key, finished_on = excluded.finished_on,
  updated_at = excluded.updated_at, closing_line = excluded.closing_line`;

const INSERT_FEELING_LINKS = `INSERT INTO ending_feelings (ending_id, feeling_id, position)
SELECT ending.value ->> '$.id', feeling.value, feeling.key
FROM json_each(?) AS ending, json_each(ending.value, '$.feelingIds') AS feeling`;

/**
 * Writes any number of endings in two statements. An existing row keeps its `saved_at`, and must
 * have no feeling links.
 */
export async function upsertEndings(transaction: SqlExecutor, endings: Ending[]): Promise<void> {
  const endingsJson = JSON.stringify(
    endings.map((ending) => ({ ...ending, bookKey: getBookKey(ending.book) })),
  );
  await transaction.execute(UPSERT_ENDINGS, [endingsJson]);
  await transaction.execute(INSERT_FEELING_LINKS, [endingsJson]);
}

/** Validates `draft`, creates or updates its ending and deletes the stored draft, atomically. */
export async function saveEnding(database: Database, draft: Draft): Promise<void> {
  const now = new Date().toISOString();
  const ending = endingSchema.parse({ ...draft, savedAt: now, updatedAt: now });
  await database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM ending_feelings WHERE ending_id = ?', [ending.id]);
    await upsertEndings(transaction, [ending]);
    await deleteDraft(transaction, ending.id);
  });
}

export function deleteEnding(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM endings WHERE id = ?', [id]);
    await deleteDraft(transaction, id);
  });
}
