import { screen } from '@testing-library/react-native';

import { buildCustomFeeling, buildEnding, HAUNTED } from '../support/builders';
import {
  expectShelfTitles,
  fillField,
  pressButtons,
  pressControl,
  startManualEnding,
  waitForSheetToClose,
} from './support/actions';
import { renderApp } from './support/renderApp';

const WISTFUL = buildCustomFeeling('Wistful');
const OPEN_FEELINGS = ['Settings', /^Manage feelings/];

function renderJournal(feelingIds = [WISTFUL.id, HAUNTED]) {
  return renderApp({ feelings: [WISTFUL], endings: [buildEnding({ feelingIds })] });
}

async function returnToShelf() {
  await waitForSheetToClose();
  await pressButtons('Back', 'Back');
}

describe('Manage Feelings', () => {
  it('renames a feeling and keeps its count', async () => {
    await renderJournal();
    await pressButtons(...OPEN_FEELINGS, 'Haunted, 1 ending');

    await fillField('Feeling', 'Eerie');
    await pressButtons('Rename');

    expect(await screen.findByRole('button', { name: 'Eerie, 1 ending' })).toBeOnTheScreen();
  });

  it("rejects another feeling's label", async () => {
    await renderJournal();
    await pressButtons(...OPEN_FEELINGS, /^Haunted/);

    await fillField('Feeling', ' WISTFUL ');
    await pressButtons('Rename');

    expect(
      await screen.findByText('You already have a feeling called “Wistful”'),
    ).toBeOnTheScreen();
  });

  it('accepts a change of case', async () => {
    await renderJournal();
    await pressButtons(...OPEN_FEELINGS, /^Wistful/);

    await fillField('Feeling', 'wistful');
    await pressButtons('Rename');

    expect(await screen.findByRole('button', { name: 'wistful, 1 ending' })).toBeOnTheScreen();
  });

  it('omits a hidden preset from the picker', async () => {
    await renderJournal();
    await pressButtons(...OPEN_FEELINGS, /^Haunted/, 'Hide feeling');
    await returnToShelf();

    await startManualEnding('New');

    expect(screen.queryByRole('checkbox', { name: 'Haunted' })).not.toBeOnTheScreen();
  });

  it('keeps a hidden preset on its endings', async () => {
    await renderJournal();
    await pressButtons(...OPEN_FEELINGS, /^Haunted/, 'Hide feeling');
    await returnToShelf();

    await pressButtons(/^The Lamp/, 'Edit');

    expect(await screen.findByRole('checkbox', { name: 'Haunted' })).toBeChecked();
  });

  it('shows a hidden preset again', async () => {
    await renderJournal();
    await pressButtons(...OPEN_FEELINGS, /^Haunted/, 'Hide feeling');
    await waitForSheetToClose();

    await pressButtons(/^Haunted, Hidden/, 'Show feeling');
    await returnToShelf();

    expect(screen.getByRole('radio', { name: /^Haunted/ })).toBeVisible();
  });

  it('removes a deleted feeling from its endings', async () => {
    const phone = await renderJournal();

    await pressButtons(...OPEN_FEELINGS, /^Wistful/, 'Delete feeling', 'Delete feeling');
    await waitForSheetToClose();

    expect((await phone.readJournal()).endings[0].feelingIds).toEqual([HAUNTED]);
  });

  it('opens a book that blocks the deletion for editing', async () => {
    await renderJournal([WISTFUL.id]);
    await pressButtons(...OPEN_FEELINGS, /^Wistful/, 'Delete feeling');

    await pressButtons('The Lamp, Ada Wren');

    expect(await screen.findByRole('checkbox', { name: 'Wistful' })).toBeChecked();
  });

  it.each([
    ['hidden', /^Hopeful/, ['Hide feeling']],
    ['deleted', /^Wistful/, ['Delete feeling', 'Delete feeling']],
  ])('clears the filter when its feeling is %s', async (_, feelingName, buttons) => {
    await renderJournal([HAUNTED]);
    await pressControl('radio', feelingName);

    await pressButtons(...OPEN_FEELINGS, feelingName, ...buttons);
    await returnToShelf();

    await expectShelfTitles(['The Lamp']);
  });
});
