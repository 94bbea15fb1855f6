import fc from 'fast-check';

import { deleteEnding, saveEnding } from '@/database/endingMutations';
import {
  deleteCustomFeeling,
  findOrCreateFeeling,
  renameFeeling,
  setPresetHidden,
} from '@/database/feelings';
import { PRESET_FEELINGS } from '@/domain/feeling';

import { contentArbitrary, labelArbitrary } from './arbitraries';
import { createId } from './builders';
import { createTestDatabase } from './database';

/** The random choices of one operation. */
export const inputArbitrary = fc.record({
  index: fc.nat(),
  feelingIndexes: fc.array(fc.nat(), { minLength: 1, maxLength: 5 }),
  content: contentArbitrary,
  label: labelArbitrary,
});

/** A real database, and an in-memory model of what it must contain. */
export async function createModelledJournal() {
  const model = { feelings: PRESET_FEELINGS.map((feeling) => ({ ...feeling })), endings: [] };
  return { ...(await createTestDatabase()), model };
}

const pickItem = (items, index: number) => items[index % items.length];

export function findModelFeeling(feelings, label: string) {
  return feelings.find((feeling) => feeling.label.toLowerCase() === label.toLowerCase());
}

async function writeEnding({ database, model }, { content, feelingIndexes }, existing?) {
  const feelingIds = [
    ...new Set(feelingIndexes.map((index) => pickItem(model.feelings, index).id)),
  ];
  const draft = { id: existing?.id ?? createId(), ...content, feelingIds };
  const now = new Date().toISOString();
  await saveEnding(database, draft);
  model.endings = model.endings.filter((ending) => ending !== existing);
  model.endings.push({ ...draft, savedAt: existing?.savedAt ?? now, updatedAt: now });
}

/** Each operation changes both the database and the model. The clock must be fake. */
export const JOURNAL_OPERATIONS = {
  save: (journal, input) => writeEnding(journal, input),
  edit: (journal, input) =>
    writeEnding(journal, input, pickItem(journal.model.endings, input.index)),
  delete: async ({ database, model }, { index }) => {
    const id = pickItem(model.endings, index)?.id ?? createId();
    await deleteEnding(database, id);
    model.endings = model.endings.filter((ending) => ending.id !== id);
  },
  createFeeling: async ({ database, model }, { label }) => {
    const id = createId();
    await findOrCreateFeeling(database, { id, label });
    if (findModelFeeling(model.feelings, label)) return;
    model.feelings.push({
      id,
      label,
      isPreset: false,
      isHidden: false,
      sortOrder: model.feelings.at(-1).sortOrder + 1,
    });
  },
  rename: async ({ database, model }, { index, label }) => {
    const feeling = pickItem(model.feelings, index);
    const renaming = renameFeeling(database, { id: feeling.id, label });
    if ((findModelFeeling(model.feelings, label) ?? feeling) !== feeling)
      return expect(renaming).rejects.toThrow('UNIQUE');
    await renaming;
    feeling.label = label;
  },
  hide: async ({ database, model }, { index }) => {
    const feeling = pickItem(model.feelings, index);
    await setPresetHidden(database, { id: feeling.id, isHidden: !feeling.isHidden });
    feeling.isHidden = feeling.isPreset && !feeling.isHidden;
  },
  deleteFeeling: async ({ database, model }, { index }) => {
    const { id, isPreset } = pickItem(model.feelings, index);
    const deletion = deleteCustomFeeling(database, id);
    if (model.endings.some(({ feelingIds }) => feelingIds.join() === id))
      return expect(deletion).rejects.toThrow('only feeling');
    await deletion;
    if (isPreset) return;
    model.feelings = model.feelings.filter((feeling) => feeling.id !== id);
    for (const ending of model.endings)
      ending.feelingIds = ending.feelingIds.filter((other) => other !== id);
  },
};
