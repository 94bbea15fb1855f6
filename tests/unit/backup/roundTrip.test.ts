import fc from 'fast-check';

import { deleteJournal, exportJournal, importJournal } from '@/database/journal';
import { decodeBackup, encodeBackup } from '@/features/backup/backupFile';

import { createId } from '../../support/builders';
import {
  createModelledJournal,
  inputArbitrary,
  JOURNAL_OPERATIONS,
} from '../../support/journalOperations';

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(JOURNAL_OPERATIONS)), inputArbitrary),
  { maxLength: 60, size: 'max' },
);

it('returns an identical journal after backup, delete all and restore', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const journal = await createModelledJournal();
    for (const [name, input] of steps) await JOURNAL_OPERATIONS[name](journal, input);
    const original = await exportJournal(journal.database);

    const file = encodeBackup(original, new Date());
    await deleteJournal(journal.database);
    await importJournal(journal.database, decodeBackup(file), createId);

    expect(await exportJournal(journal.database)).toEqual(original);
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
