import fc from 'fast-check';

import { listEndingSummaries } from '@/database/endingQueries';
import { exportJournal, importJournal } from '@/database/journal';
import { openDatabase } from '@/database/openDatabase';
import { PRESET_FEELINGS } from '@/domain/feeling';
import { filterEndings } from '@/features/shelf/filterEndings';

import { createId } from '../../support/builders';
import { createConnection } from '../../support/database';
import {
  createModelledJournal,
  findModelFeeling,
  inputArbitrary,
  JOURNAL_OPERATIONS,
} from '../../support/journalOperations';

/** The model fixes each ending's labels; `feelings`, read after the restore, supplies their ids. */
function restoreModel(model, backup, feelings) {
  const relinkEnding = (ending, sourceFeelings) => {
    const labels = ending.feelingIds.map(
      (id) => sourceFeelings.find((feeling) => feeling.id === id).label,
    );
    return {
      ...ending,
      feelingIds: [...new Set(labels.map((label) => findModelFeeling(feelings, label).id))],
    };
  };
  // A custom feeling that was renamed after the backup keeps its new label.
  const backupFeelings = [
    ...model.feelings.filter(({ isPreset }) => !isPreset),
    ...backup.feelings,
  ];
  const missingEndings = backup.endings.filter(
    ({ id }) => !model.endings.some((ending) => ending.id === id),
  );

  model.endings = [
    ...model.endings.map((ending) => relinkEnding(ending, model.feelings)),
    ...missingEndings.map((ending) => relinkEnding(ending, backupFeelings)),
  ];
  model.feelings = feelings;
}

const OPERATIONS = {
  ...JOURNAL_OPERATIONS,
  backUp: async (journal) => {
    journal.backups.push(await exportJournal(journal.database));
  },
  restore: async ({ database, model, backups }, { index }) => {
    const backup = backups[index % backups.length];
    await importJournal(database, backup, createId);
    restoreModel(model, backup, (await exportJournal(database)).feelings);
  },
  filter: async ({ database, model }, { index }) => {
    const feelingId = model.feelings[index % model.feelings.length].id;
    const matches = filterEndings(await listEndingSummaries(database), {
      feelingId,
      searchText: '',
    });
    const expected = sortForShelf(model.endings).filter(({ feelingIds }) =>
      feelingIds.includes(feelingId),
    );
    expect(matches.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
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
