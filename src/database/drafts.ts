import { type Draft, draftSchema } from '@/domain/ending';

import type { SqlExecutor } from './database';

interface DraftRow {
  content: string;
}

function parseDraft({ content }: DraftRow): Draft {
  return draftSchema.parse(JSON.parse(content));
}

export async function findDraft(executor: SqlExecutor, id: string): Promise<Draft | null> {
  const [row] = await executor.execute<DraftRow>('SELECT content FROM drafts WHERE id = ?', [id]);
  return row ? parseDraft(row) : null;
}

/** Lists the drafts, most recently changed first. */
export async function listDrafts(executor: SqlExecutor): Promise<Draft[]> {
  const rows = await executor.execute<DraftRow>(
    'SELECT content FROM drafts ORDER BY updated_at DESC',
  );
  return rows.map(parseDraft);
}

export async function saveDraft(executor: SqlExecutor, draft: Draft): Promise<void> {
  await executor.execute('REPLACE INTO drafts (id, updated_at, content) VALUES (?, ?, ?)', [
    draft.id,
    new Date().toISOString(),
    JSON.stringify(draft),
  ]);
}

export async function deleteDraft(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM drafts WHERE id = ?', [id]);
}
