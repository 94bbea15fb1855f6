import { readFileSync } from 'node:fs';

import { listDrafts } from '@/database/drafts';
import { exportJournal } from '@/database/journal';
import { openDatabase } from '@/database/openDatabase';
import { decodeBackup } from '@/features/backup/backupFile';

import { createConnection, createTestDatabase } from '../../support/database';

// Both fixtures hold the same journal. A fixture of a released format is never edited.
const BACKUP_V1 = readFileSync('tests/fixtures/backup-v1.json');
const DATABASE_V1 = readFileSync('tests/fixtures/database-v1.sqlite');
const { feelings, endings } = JSON.parse(BACKUP_V1.toString());

describe('format version 1', () => {
  it('restores the whole backup', async () => {
    const { database } = await createTestDatabase(decodeBackup(BACKUP_V1));

    expect(await exportJournal(database)).toEqual({ feelings, endings });
  });

  it('opens the whole database', async () => {
    const database = await openDatabase(await createConnection(DATABASE_V1));

    expect(await exportJournal(database)).toEqual({ feelings, endings });
  });

  it("opens the database's draft", async () => {
    const database = await openDatabase(await createConnection(DATABASE_V1));

    expect(await listDrafts(database)).toMatchObject([
      { closingLine: 'And the lamp', book: { title: 'The Lamp' } },
    ]);
  });
});
