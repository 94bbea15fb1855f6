import {
  type Feeling,
  feelingLabelSchema,
  type FeelingWithCount,
  findFeelingByLabel,
  getFeelingKey,
} from '@/domain/feeling';

import type { Database, SqlExecutor } from './database';
import { listEndingsWithOnlyFeeling } from './endingQueries';

type FeelingRow = Omit<FeelingWithCount, 'isPreset' | 'isHidden'> & {
  isPreset: number;
  isHidden: number;
};

export async function listFeelings(executor: SqlExecutor): Promise<FeelingWithCount[]> {
  const rows = await executor.execute<FeelingRow>(
    `SELECT id, label, is_preset AS isPreset, is_hidden AS isHidden, sort_order AS sortOrder,
      (SELECT count(*) FROM ending_feelings WHERE feeling_id = feelings.id) AS endingCount
    FROM feelings ORDER BY sort_order`,
  );
  return rows.map((row) => ({
    ...row,
    isPreset: row.isPreset === 1,
    isHidden: row.isHidden === 1,
  }));
}

/** Inserts each feeling, or updates the label and visibility of the one with the same id. */
export async function upsertFeelings(transaction: SqlExecutor, feelings: Feeling[]): Promise<void> {
  for (const { id, label, isPreset, isHidden, sortOrder } of feelings) {
    await transaction.execute(
      `INSERT INTO feelings (id, label, label_key, is_preset, is_hidden, sort_order)
      VALUES (?, ?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET
        label = excluded.label, label_key = excluded.label_key, is_hidden = excluded.is_hidden`,
      [id, label, getFeelingKey(label), Number(isPreset), Number(isHidden), sortOrder],
    );
  }
}

/** Returns the feeling that `label` duplicates, or else creates a custom one with `id`. */
export function findOrCreateFeeling(
  database: Database,
  { id, label }: Pick<Feeling, 'id' | 'label'>,
): Promise<Feeling> {
  return database.runTransaction(async (transaction) => {
    const validLabel = feelingLabelSchema.parse(label);
    const feelings = await listFeelings(transaction);
    const duplicate = findFeelingByLabel(feelings, validLabel);
    if (duplicate) return duplicate;

    const sortOrder = (feelings.at(-1)?.sortOrder ?? 0) + 1;
    const feeling = { id, label: validLabel, isPreset: false, isHidden: false, sortOrder };
    await upsertFeelings(transaction, [feeling]);
    return feeling;
  });
}

/** Rejects with a constraint error when `label` duplicates another feeling's label. */
export async function renameFeeling(
  executor: SqlExecutor,
  { id, label }: Pick<Feeling, 'id' | 'label'>,
): Promise<void> {
  const validLabel = feelingLabelSchema.parse(label);
  await executor.execute('UPDATE feelings SET label = ?, label_key = ? WHERE id = ?', [
    validLabel,
    getFeelingKey(validLabel),
    id,
  ]);
}

export async function setPresetHidden(
  executor: SqlExecutor,
  { id, isHidden }: Pick<Feeling, 'id' | 'isHidden'>,
): Promise<void> {
  await executor.execute('UPDATE feelings SET is_hidden = ? WHERE id = ? AND is_preset', [
    Number(isHidden),
    id,
  ]);
}

/** Deletes a custom feeling and its links. Rejects if an ending would be left without a feeling. */
export function deleteCustomFeeling(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { length } = await listEndingsWithOnlyFeeling(transaction, id);
    if (length > 0) throw new Error(`Feeling id=${id} is the only feeling of ${length} endings`);
    await transaction.execute('DELETE FROM feelings WHERE id = ? AND NOT is_preset', [id]);
  });
}
