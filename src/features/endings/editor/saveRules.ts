import type { SqlExecutor } from '@/database/database';
import { listReadings } from '@/database/endingQueries';
import { type Book, getBookKey } from '@/domain/book';
import { type Draft, MAX_CLOSING_LINE_LENGTH, normalizeClosingLine } from '@/domain/ending';
import { formatExcessLength } from '@/domain/textField';
import type { CalendarDate } from '@/lib/dates';
import { countCodePoints, isBlank } from '@/lib/text';

import type { EditorState } from './editorStore';

export function getClosingLineLength({ closingLine }: Draft): number {
  return countCodePoints(normalizeClosingLine(closingLine));
}

export function isOverLengthLimit(draft: Draft): boolean {
  return getClosingLineLength(draft) > MAX_CLOSING_LINE_LENGTH;
}

/** Returns what the reader must do before `draft` can be saved, or null. */
export function getSaveRequirement(draft: Draft): string | null {
  const { feelingIds } = draft;
  const text = normalizeClosingLine(draft.closingLine);
  if (isOverLengthLimit(draft)) {
    return `${formatExcessLength(text, MAX_CLOSING_LINE_LENGTH)}. Shorten it to save`;
  }
  if (isBlank(text) && feelingIds.length === 0) return 'Add the line and a feeling to save';
  if (isBlank(text)) return 'Write the closing line to save';
  return feelingIds.length === 0 ? 'Choose a feeling to save' : null;
}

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
