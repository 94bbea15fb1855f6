import { type Draft, draftSchema } from '@/domain/ending';

import type { SqlExecutor } from './database';

/** Lists the drafts, most recently changed first. */
export async function listDrafts(executor: SqlExecutor): Promise<Draft[]> {
  const rows = await executor.execute<{ content: string }>(
    'SELECT content FROM drafts ORDER BY updated_at DESC',
  );
  return rows.map(({ content }) => draftSchema.parse(JSON.parse(content)));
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
