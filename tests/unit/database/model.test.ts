import fc from 'fast-check';

import { exportJournal, importJournal } from '@/database/journal';
import { openDatabase } from '@/database/openDatabase';
import { PRESET_FEELINGS } from '@/domain/feeling';

import { createConnection } from '../../support/database';
import {
  createModelledJournal,
  findModelFeeling,
  inputArbitrary,
  JOURNAL_OPERATIONS,
} from '../../support/journalOperations';

function restoreModel(model, backup) {
  const withPresetChanges = model.feelings.map((feeling, index) =>
    feeling.label === PRESET_FEELINGS[index]?.label && !feeling.isHidden
      ? { ...backup.feelings[index] }
      : feeling,
  );
  const hasCollision = withPresetChanges.some(
    (feeling) => findModelFeeling(withPresetChanges, feeling.label) !== feeling,
  );
  if (!hasCollision) model.feelings = withPresetChanges;

  const findMatch = ({ id, label }) =>
    model.feelings.find((feeling) => feeling.id === id) ?? findModelFeeling(model.feelings, label);
  for (const feeling of backup.feelings.filter((candidate) => !findMatch(candidate))) {
    model.feelings.push({
      ...feeling,
      sortOrder: Math.max(feeling.sortOrder, model.feelings.at(-1).sortOrder + 1),
    });
  }

  const missingEndings = backup.endings.filter(
    ({ id }) => !model.endings.some((ending) => ending.id === id),
  );
  for (const ending of missingEndings) {
    const feelingIds = ending.feelingIds.map(
      (id) => findMatch(backup.feelings.find((feeling) => feeling.id === id)).id,
    );
    model.endings.push({ ...ending, feelingIds: [...new Set(feelingIds)] });
  }
}

const OPERATIONS = {
  ...JOURNAL_OPERATIONS,
  backUp: async (journal) => {
    journal.backups.push(await exportJournal(journal.database));
  },
  restore: async ({ database, model, backups }, { index }) => {
    const backup = backups[index % backups.length];
    await importJournal(database, backup);
    restoreModel(model, backup);
  },
  reopen: async (journal) => {
    journal.connection = await createConnection(journal.connection.exportFile());
    journal.database = await openDatabase(journal.connection);
  },
};

function sortForShelf(endings) {
  const getSortKey = ({ finishedOn, savedAt, id }) => finishedOn + savedAt + id;
  return [...endings].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

afterEach(() => jest.useRealTimers());

it.each([1, 2])(
  'agrees with an in-memory model after each of 1,000 random operations (seed %i)',
  async (seed) => {
    const journal = {
      ...(await createModelledJournal()),
      backups: [{ feelings: PRESET_FEELINGS, endings: [] }],
    };
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(OPERATIONS)),
      inputArbitrary,
      fc.nat(1),
    );
    jest.useFakeTimers();

    for (const [name, input, elapsedMs] of fc.sample(stepArbitrary, { seed, numRuns: 1000 })) {
      jest.advanceTimersByTime(elapsedMs);
      await OPERATIONS[name](journal, input);

      const { feelings, endings } = journal.model;
      expect(await exportJournal(journal.database)).toEqual({
        feelings,
        endings: sortForShelf(endings),
      });
    }
  },
);
