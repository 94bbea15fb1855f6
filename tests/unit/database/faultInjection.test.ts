import { createDatabase } from '@/database/database';
import { saveDraft } from '@/database/drafts';
import { deleteEnding, saveEnding } from '@/database/endingMutations';
import { importJournal } from '@/database/journal';
import { migrateDatabase } from '@/database/migrations';

import {
  buildCustomFeeling,
  buildDraft,
  buildEnding,
  createId,
  HOPEFUL,
} from '../../support/builders';
import { createConnection, createTestDatabase } from '../../support/database';

const ENDING = buildEnding();
const EDIT = buildDraft({ id: ENDING.id, closingLine: 'Edited.', feelingIds: [HOPEFUL] });
const FEELING = buildCustomFeeling('Wistful');
const BACKUP = { feelings: [FEELING], endings: [buildEnding({ feelingIds: [FEELING.id] })] };

async function createUnmigratedFile() {
  const connection = await createConnection();
  await connection.execute('VACUUM');
  return connection.exportFile();
}

async function createJournalFile() {
  const { connection, database } = await createTestDatabase({ endings: [ENDING] });
  await saveDraft(database, EDIT);
  return connection.exportFile();
}

/** Runs `operation` on a copy of `file`, rejecting the statement at `failureIndex`. */
async function runWithFailure(file: Uint8Array, operation, failureIndex: number) {
  const connection = await createConnection(file);
  let statementCount = 0;
  const execute = async (sql, parameters) => {
    if (statementCount++ === failureIndex) throw new Error('injected failure');
    return connection.execute(sql, parameters);
  };
  const [result] = await Promise.allSettled([
    operation(createDatabase({ ...connection, execute })),
  ]);
  // BEGIN fails if the operation left its transaction open.
  await connection.execute('BEGIN');
  await connection.execute('ROLLBACK');
  return {
    error: result.reason?.message,
    statementCount,
    isFileUnchanged: Buffer.compare(connection.exportFile(), file) === 0,
  };
}

it.each([
  ['a migration', createUnmigratedFile, migrateDatabase],
  ['a new save', createJournalFile, (database) => saveEnding(database, buildDraft())],
  ['an edit', createJournalFile, (database) => saveEnding(database, EDIT)],
  ['a deletion', createJournalFile, (database) => deleteEnding(database, ENDING.id)],
  ['a restore', createJournalFile, (database) => importJournal(database, BACKUP, createId)],
])(
  'leaves the file unchanged when any one statement of %s fails',
  async (_, createFile, operation) => {
    const file = await createFile();
    const cleanRun = await runWithFailure(file, operation, -1);
    expect(cleanRun).toMatchObject({ error: undefined, isFileUnchanged: false });

    for (let failureIndex = 0; failureIndex < cleanRun.statementCount; failureIndex++) {
      expect(await runWithFailure(file, operation, failureIndex)).toMatchObject({
        error: 'injected failure',
        isFileUnchanged: true,
      });
    }
  },
);
