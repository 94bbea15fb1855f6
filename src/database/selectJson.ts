import type { SqlValue } from '@/services/sqlConnection';

import type { SqlExecutor } from './database';

/**
 * Runs a SELECT whose only column, `item`, is a `json_object` with the shape of `Item`.
 * Transferring one JSON string is faster than converting each cell of each row.
 */
export async function selectJson<Item>(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Item[]> {
  // SQLite preserves a subquery's ORDER BY under an order-sensitive aggregate like group_concat.
  const [row] = await executor.execute<{ items: string | null }>(
    `SELECT group_concat(item) AS items FROM (${sql})`,
    parameters,
  );
  return JSON.parse(`[${row?.items ?? ''}]`) as Item[];
}
