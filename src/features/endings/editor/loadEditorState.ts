import type { SqlExecutor } from '@/database/database';
import { findDraft } from '@/database/drafts';
import { findEnding } from '@/database/endingQueries';
import { listFeelings } from '@/database/feelings';
import { type Draft, draftSchema } from '@/domain/ending';
import { selectFeelings } from '@/domain/feeling';
import { getToday } from '@/lib/dates';
import type { RootParamList } from '@/navigation/types';

import { validateDraft } from './draftValidation';
import type { EditorState } from './editorStore';

/** Starts from the stored draft, else the saved ending, else the book and the recognized text. */
export async function loadEditorState(
  executor: SqlExecutor,
  { endingId, book: selectedBook, pageText }: RootParamList['WriteEnding'],
): Promise<EditorState> {
  const savedEnding = await findEnding(executor, endingId);
  const storedDraft = await findDraft(executor, endingId);
  const book = selectedBook ?? storedDraft?.book ?? savedEnding?.book;
  if (!book) throw new Error(`No ending or draft has id=${endingId}`);

  const baseline: Draft = savedEnding
    ? draftSchema.parse(savedEnding)
    : { id: endingId, book, closingLine: '', feelingIds: [], finishedOn: getToday() };
  const content = storedDraft ?? {
    ...baseline,
    closingLine: pageText?.lastLines ?? baseline.closingLine,
  };
  // A custom feeling may have been deleted since the draft was stored.
  const feelingIds = selectFeelings(await listFeelings(executor), content.feelingIds).map(
    ({ id }) => id,
  );
  const draft = { ...content, feelingIds };

  return {
    draft,
    validation: validateDraft(draft),
    baseline,
    isNewEnding: savedEnding === null,
    status: 'editing',
    hasAutosaveFailed: false,
  };
}
