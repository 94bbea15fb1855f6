import type { SqlExecutor } from '@/database/database';
import { listReadings } from '@/database/endingQueries';
import { type Book, getBookKey } from '@/domain/book';
import type { CalendarDate } from '@/lib/dates';

import type { EditorState } from './editorStore';

function hasSameIdentity(first: Book, second: Book): boolean {
  return (
    first.isbn === second.isbn &&
    first.olWorkKey === second.olWorkKey &&
    getBookKey(first) === getBookKey(second)
  );
}

/** Returns the latest `finishedOn` of the book's other endings, unless an edit kept its book. */
export async function findDuplicateDate(
  executor: SqlExecutor,
  { draft, baseline, isNewEnding }: EditorState,
): Promise<CalendarDate | null> {
  if (!isNewEnding && hasSameIdentity(draft.book, baseline.book)) return null;
  const readings = await listReadings(executor, draft.book);
  return readings.find(({ id }) => id !== draft.id)?.finishedOn ?? null;
}
