import { listDrafts, saveDraft } from '@/database/drafts';
import { deleteEnding, saveEnding } from '@/database/endingMutations';
import { findEnding, listEndingSummaries, listReadings } from '@/database/endingQueries';

import { buildDraft, buildEnding, createId } from '../../support/builders';
import { createTestDatabase } from '../../support/database';

describe('listEndingSummaries', () => {
  it.each([
    ['finishedOn', { finishedOn: '2024-03-02', savedAt: '2020-01-01T00:00:00.000Z' }],
    [
      'savedAt when finishedOn is equal',
      { id: '00000000-0000-4000-8000-000000000000', savedAt: '2024-03-01T12:00:00.001Z' },
    ],
    ['id when both dates are equal', { id: 'ffffffff-0000-4000-8000-000000000000' }],
  ])('sorts descending by %s', async (_, overrides) => {
    const { database } = await createTestDatabase({
      endings: [buildEnding({ title: 'Second' }), buildEnding({ title: 'First', ...overrides })],
    });

    const summaries = await listEndingSummaries(database);

    expect(summaries.map(({ title }) => title)).toEqual(['First', 'Second']);
  });
});

describe('saveEnding', () => {
  it('changes updatedAt but not savedAt on an edit', async () => {
    const ending = buildEnding();
    const { database } = await createTestDatabase({ endings: [ending] });

    await saveEnding(database, buildDraft({ id: ending.id }));

    const edited = await findEnding(database, ending.id);
    expect(edited.savedAt).toBe(ending.savedAt);
    expect(edited.updatedAt).not.toBe(ending.updatedAt);
  });

  it.each([
    ['no feeling', { feelingIds: [] }, 'feelingIds'],
    ['an unknown feeling', { feelingIds: [createId()] }, 'FOREIGN KEY'],
    ['a blank line', { closingLine: ' \u200b\n' }, 'closingLine must have'],
    ['2,001 code points', { closingLine: 'a'.repeat(2001) }, 'closingLine must have'],
  ])('rejects a draft with %s', async (_, overrides, expectedMessage) => {
    const { database } = await createTestDatabase();

    await expect(saveEnding(database, buildDraft(overrides))).rejects.toThrow(expectedMessage);
  });

  it('accepts 2,000 code points outside the Basic Multilingual Plane', async () => {
    const { database } = await createTestDatabase();
    const draft = buildDraft({ closingLine: '🍂'.repeat(2000) });

    await saveEnding(database, draft);

    expect(await findEnding(database, draft.id)).toMatchObject(draft);
  });
});

describe('deleteEnding', () => {
  it("deletes the ending's draft", async () => {
    const ending = buildEnding();
    const { database } = await createTestDatabase({ endings: [ending] });
    await saveDraft(database, buildDraft({ id: ending.id }));

    await deleteEnding(database, ending.id);

    expect(await listDrafts(database)).toEqual([]);
  });

  it('removes the closing line from the file', async () => {
    const ending = buildEnding({ closingLine: 'A private line.' });
    const { connection, database } = await createTestDatabase({ endings: [buildEnding(), ending] });

    await deleteEnding(database, ending.id);

    expect(Buffer.from(connection.exportFile()).includes('A private line.')).toBe(false);
  });
});

describe('listReadings', () => {
  const SAVED = {
    title: 'The Hobbit',
    author: 'J.R.R. Tolkien',
    isbn: '9780547928227',
    olWorkKey: '/works/OL1W',
  };

  it.each([
    ['an equal ISBN', { isbn: SAVED.isbn }, 1],
    ['an equal work key', { olWorkKey: SAVED.olWorkKey }, 1],
    [
      'a differently typed title and author',
      { title: 'THE HOBBIT', author: 'J. R. R. Tolkien' },
      1,
    ],
    ['an equal title by another author', { title: SAVED.title }, 0],
  ])('counts the readings of a book with %s', async (_, overrides, expectedCount) => {
    const { database } = await createTestDatabase({ endings: [buildEnding(SAVED)] });

    expect(await listReadings(database, buildEnding(overrides).book)).toHaveLength(expectedCount);
  });
});
