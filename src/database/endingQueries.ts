import { type Book, getBookKey } from '@/domain/book';
import type { Ending, EndingSummary } from '@/domain/ending';

import type { SqlExecutor } from './database';
import { selectJson } from './selectJson';

const FEELING_IDS = `json((
  SELECT json_group_array(feeling_id) FROM (
    SELECT feeling_id FROM ending_feelings WHERE ending_id = endings.id ORDER BY position
  )
))`;

const SELECT_SUMMARIES = `SELECT json_object(
  'id', id, 'title', title, 'author', author, 'coverId', cover_id, 'bookKey', book_key,
  'finishedOn', finished_on, 'feelingIds', ${FEELING_IDS}
) AS item FROM endings`;

const SELECT_ENDINGS = `SELECT json_object(
  'id', id,
  'book', json_object(
    'title', title, 'author', author, 'isbn', isbn, 'olWorkKey', ol_work_key,
    'coverId', cover_id, 'source', source
  ),
  'closingLine', closing_line, 'feelingIds', ${FEELING_IDS},
  'finishedOn', finished_on, 'savedAt', saved_at, 'updatedAt', updated_at
) AS item FROM endings`;

const SHELF_ORDER = 'ORDER BY finished_on DESC, saved_at DESC, id DESC';

export function listEndingSummaries(executor: SqlExecutor): Promise<EndingSummary[]> {
  return selectJson(executor, `${SELECT_SUMMARIES} ${SHELF_ORDER}`);
}

export function listEndings(executor: SqlExecutor): Promise<Ending[]> {
  return selectJson(executor, `${SELECT_ENDINGS} ${SHELF_ORDER}`);
}

export async function listEndingIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>('SELECT id FROM endings');
  return rows.map(({ id }) => id);
}

export async function findEnding(executor: SqlExecutor, id: string): Promise<Ending | null> {
  const [ending] = await selectJson<Ending>(executor, `${SELECT_ENDINGS} WHERE id = ?`, [id]);
  return ending ?? null;
}

/** Lists the endings of the same book: equal ISBN, work key, or normalized title and author. */
export function listReadings(executor: SqlExecutor, book: Book): Promise<EndingSummary[]> {
  return selectJson(
    executor,
    `${SELECT_SUMMARIES} WHERE isbn = ? OR ol_work_key = ? OR book_key = ? ${SHELF_ORDER}`,
    [book.isbn, book.olWorkKey, getBookKey(book)],
  );
}

/** Lists the endings that have `feelingId` and no other feeling. */
export function listEndingsWithOnlyFeeling(
  executor: SqlExecutor,
  feelingId: string,
): Promise<EndingSummary[]> {
  return selectJson(
    executor,
    `${SELECT_SUMMARIES}
    WHERE id IN (SELECT ending_id FROM ending_feelings WHERE feeling_id = ?)
      AND (SELECT count(*) FROM ending_feelings WHERE ending_id = endings.id) = 1
    ${SHELF_ORDER}`,
    [feelingId],
  );
}
