import { saveDraft } from '@/database/drafts';
import { saveEnding } from '@/database/endingMutations';
import { deleteJournal, exportJournal, importJournal } from '@/database/journal';
import { getFeelingLabels, PRESET_FEELINGS } from '@/domain/feeling';

import {
  buildCustomFeeling,
  buildDraft,
  buildEnding,
  createId,
  HAUNTED,
  HOPEFUL,
} from '../../support/builders';
import { createTestDatabase } from '../../support/database';

const [HAUNTED_PRESET, HOPEFUL_PRESET] = PRESET_FEELINGS;

async function importInto(existing, { feelings = [], endings = [] }) {
  const { database } = await createTestDatabase(existing);
  await importJournal(database, { feelings, endings }, createId);
  return exportJournal(database);
}

describe('importJournal', () => {
  it('never overwrites an ending', async () => {
    const ending = buildEnding();

    const { endings } = await importInto(
      { endings: [ending] },
      { endings: [{ ...ending, closingLine: 'Other.' }] },
    );

    expect(endings).toEqual([ending]);
  });

  it('links an ending to the existing feeling with the same label', async () => {
    const imported = buildCustomFeeling('тоска');

    const { feelings, endings } = await importInto(
      { feelings: [buildCustomFeeling('Тоска')] },
      { feelings: [imported], endings: [buildEnding({ feelingIds: [imported.id] })] },
    );

    expect(getFeelingLabels(feelings, endings[0].feelingIds)).toEqual(['Тоска']);
  });

  it('restores two presets that exchanged their labels', async () => {
    const exchanged = [
      { ...HAUNTED_PRESET, label: 'Hopeful' },
      { ...HOPEFUL_PRESET, label: 'Haunted' },
    ];

    const { feelings } = await importInto({}, { feelings: exchanged });

    expect(feelings.slice(0, 2)).toEqual(exchanged);
  });

  it('keeps the labels of imported endings when one renamed preset matches a custom feeling', async () => {
    const renamedPresets = [
      { ...HAUNTED_PRESET, label: 'Wistful' },
      { ...HOPEFUL_PRESET, label: 'Furious' },
    ];

    const { feelings, endings } = await importInto(
      { feelings: [buildCustomFeeling('Wistful')] },
      { feelings: renamedPresets, endings: [buildEnding({ feelingIds: [HAUNTED, HOPEFUL] })] },
    );

    expect(getFeelingLabels(feelings, endings[0].feelingIds)).toEqual(['Wistful', 'Furious']);
  });

  it('adds a renamed preset as a custom feeling when an existing ending has that preset', async () => {
    const { feelings, endings } = await importInto(
      { endings: [buildEnding({ feelingIds: [HOPEFUL] })] },
      {
        feelings: [{ ...HOPEFUL_PRESET, label: 'Furious' }],
        endings: [buildEnding({ feelingIds: [HOPEFUL], finishedOn: '2020-01-01' })],
      },
    );

    expect(endings.map(({ feelingIds }) => getFeelingLabels(feelings, feelingIds))).toEqual([
      ['Hopeful'],
      ['Furious'],
    ]);
  });

  it('keeps a label that was changed on this phone', async () => {
    const { feelings } = await importInto(
      { feelings: [{ ...HAUNTED_PRESET, label: 'Eerie' }] },
      { feelings: [{ ...HAUNTED_PRESET, label: 'Spooked' }] },
    );

    expect(feelings[0].label).toBe('Eerie');
  });
});

describe('deleteJournal', () => {
  it('leaves only the default presets', async () => {
    const feelings = [
      { ...HAUNTED_PRESET, label: 'Eerie', isHidden: true },
      buildCustomFeeling('Wistful'),
    ];
    const { database } = await createTestDatabase({ feelings, endings: [buildEnding()] });

    await deleteJournal(database);

    expect(await exportJournal(database)).toEqual({ feelings: PRESET_FEELINGS, endings: [] });
  });

  it("leaves no closing line, title or draft in the file's bytes", async () => {
    const endings = Array.from({ length: 200 }, (_, index) =>
      buildEnding({ title: 'secret', closingLine: 'secret '.repeat(index + 1) }),
    );
    const { connection, database } = await createTestDatabase({ endings });
    await saveEnding(database, buildDraft({ id: endings[0].id }));
    await saveDraft(database, buildDraft({ closingLine: 'secret' }));
    const hasSecret = () => Buffer.from(connection.exportFile()).includes('secret');
    expect(hasSecret()).toBe(true);

    await deleteJournal(database);

    expect(hasSecret()).toBe(false);
  });
});
