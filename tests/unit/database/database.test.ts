import { listDrafts, saveDraft } from '@/database/drafts';
import { listFeelings } from '@/database/feelings';
import { NewerDatabaseError } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';

import { buildDraft } from '../../support/builders';
import { createConnection, createTestDatabase } from '../../support/database';

describe('openDatabase', () => {
  it('seeds the eight presets in order', async () => {
    const database = await openDatabase(await createConnection());

    const labels = (await listFeelings(database)).map(({ label }) => label);

    expect(labels.join()).toBe(
      'Haunted,Hopeful,Heartbroken,Peaceful,Unsettled,Grateful,Bittersweet,Stunned',
    );
  });

  it('rejects a newer user_version', async () => {
    const connection = await createConnection();
    await connection.execute('PRAGMA user_version = 99');

    await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  });
});

describe('runTransaction', () => {
  it('does not roll back a statement that was issued concurrently', async () => {
    const { database } = await createTestDatabase();
    const draft = buildDraft();

    await Promise.allSettled([
      database.runTransaction((transaction) => transaction.execute('SELECT * FROM missing_table')),
      saveDraft(database, draft),
    ]);

    expect(await listDrafts(database)).toEqual([draft]);
  });

  it('reports the original error when SQLite has already rolled back', async () => {
    const { database } = await createTestDatabase();

    const result = database.runTransaction(async (transaction) => {
      await transaction.execute('ROLLBACK');
      throw new Error('database or disk is full');
    });

    await expect(result).rejects.toThrow('database or disk is full');
  });
});
