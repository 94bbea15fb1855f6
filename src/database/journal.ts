import { feelingSchema, PRESET_FEELINGS } from '@/domain/feeling';
import { type Journal, mergeFeelings } from '@/domain/journal';

import type { Database, SqlExecutor } from './database';
import { upsertEndings } from './endingMutations';
import { listEndingIds, listEndings } from './endingQueries';
import { listFeelings, upsertFeelings } from './feelings';

export interface ImportCounts {
  newEndingCount: number;
  existingEndingCount: number;
  newFeelingCount: number;
}

export function exportJournal(database: Database): Promise<Journal> {
  return database.runTransaction(async (transaction) => ({
    // Parsing strips endingCount.
    feelings: feelingSchema.array().parse(await listFeelings(transaction)),
    endings: await listEndings(transaction),
  }));
}

/** Computes the rows that importing `journal` would write, without writing them. */
export async function planImport(
  executor: SqlExecutor,
  journal: Journal,
  createUuid: () => string,
): Promise<Journal & { counts: ImportCounts }> {
  const existingIds = new Set(await listEndingIds(executor));
  const existingFeelings = await listFeelings(executor);
  const newEndings = journal.endings.filter(({ id }) => !existingIds.has(id));
  const { feelings, endings } = mergeFeelings(
    existingFeelings,
    { ...journal, endings: newEndings },
    createUuid,
  );
  const counts = {
    newEndingCount: endings.length,
    existingEndingCount: journal.endings.length - endings.length,
    newFeelingCount: feelings.length - existingFeelings.length,
  };
  return { feelings, endings, counts };
}

/** Adds the endings whose ids are missing, with their feelings, in one transaction. */
export function importJournal(
  database: Database,
  journal: Journal,
  createUuid: () => string,
): Promise<ImportCounts> {
  return database.runTransaction(async (transaction) => {
    const { feelings, endings, counts } = await planImport(transaction, journal, createUuid);
    // Releases the unique keys first, because two presets may exchange their labels.
    await transaction.execute('UPDATE feelings SET label_key = id');
    await upsertFeelings(transaction, feelings);
    await upsertEndings(transaction, endings);
    return counts;
  });
}

/** Deletes every ending, draft and custom feeling, and resets the presets. */
export async function deleteJournal(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM endings');
    await transaction.execute('DELETE FROM drafts');
    await transaction.execute('DELETE FROM feelings');
    await upsertFeelings(transaction, PRESET_FEELINGS);
  });
  // Rewrites the file, so that no unused page space retains deleted text.
  await database.execute('VACUUM');
}
