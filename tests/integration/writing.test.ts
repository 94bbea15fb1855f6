import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildEnding } from '../support/builders';
import {
  expectShelfTitles,
  fillField,
  INCLUDE_HIDDEN,
  pressButtons,
  saveToShelf,
  selectFeelings,
  startManualEnding,
  user,
  waitForSheetToClose,
  waitForShelf,
  writeEnding,
} from './support/actions';
import { renderApp } from './support/renderApp';

async function renderEditor(options?) {
  const phone = await renderApp(options);
  await startManualEnding('New');
  return phone;
}

async function addFeeling(label: string) {
  await pressButtons('New feeling…');
  await fillField('Feeling', label);
  await pressButtons('Add feeling');
  await waitForSheetToClose();
}

describe('writing space', () => {
  it('focuses the closing line on open', async () => {
    await renderEditor();

    expect(screen.getByLabelText('Closing line')).toHaveProp('autoFocus', true);
  });

  it('says what a disabled Save is missing', async () => {
    await renderEditor();

    await writeEnding(' \n ');

    expect(screen.getByText('Write the closing line to save')).toBeVisible();
  });

  it('says why a sixth feeling is disabled', async () => {
    await renderEditor();

    await selectFeelings('Haunted', 'Hopeful', 'Heartbroken', 'Peaceful', 'Unsettled');

    expect(screen.getByText(/Five feelings at most/)).toBeVisible();
  });

  it.each([
    [1799, 0],
    [1800, 1],
  ])('at %i code points shows %i counters', async (length, expectedCount) => {
    await renderEditor();

    await fillField('Closing line', '🍂'.repeat(length));

    expect(screen.queryAllByText(/of 2,000 characters/).length).toBe(expectedCount);
  });

  it('keeps a paste that is over the limit, and disables Save', async () => {
    await renderEditor();

    await writeEnding('a'.repeat(2001));

    expect(screen.getByLabelText('Closing line')).toHaveDisplayValue('a'.repeat(2001));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('aligns right-to-left text to the right', async () => {
    await renderEditor();

    await fillField('Closing line', 'انتهت الرحلة (2024).');

    expect(screen.getByLabelText('Closing line')).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  });

  it('tags and saves without dismissing the keyboard', async () => {
    const { keyboardVisibility } = await renderEditor();
    act(() => keyboardVisibility.setState(true));
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await fillField('Closing line', 'And the lamp went out.');
    await user.press(
      within(screen.getByTestId('keyboard-accessory')).getByRole('checkbox', { name: 'Hopeful' }),
    );
    await saveToShelf();

    await expectShelfTitles(['New']);
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  it('re-renders neither the shelf nor the feeling picker on a keystroke', async () => {
    await renderEditor({ endings: [buildEnding()] });
    // React passes a new props object to an element each time that its parent renders it.
    const elements = {
      feelingChip: screen.getByRole('checkbox', { name: 'Haunted' }),
      feelingPicker: screen.getByText('How did it leave you?'),
      shelfBook: screen.getByLabelText(/^The Lamp, Ada Wren/, INCLUDE_HIDDEN),
      shelfHeader: screen.getByText('Shelf', INCLUDE_HIDDEN),
      closingLine: screen.getByLabelText('Closing line'),
    };
    const propsBefore = Object.values(elements).map(({ props }) => props);

    await user.type(elements.closingLine, 'And the');

    const renderedNames = Object.keys(elements).filter(
      (name, index) => elements[name].props !== propsBefore[index],
    );
    expect(renderedNames).toEqual(['closingLine']);
  });
});

describe('New feeling', () => {
  it('selects the feeling that it creates', async () => {
    await renderEditor();

    await addFeeling('  Wistful ');

    expect(screen.getByRole('checkbox', { name: 'Wistful' })).toBeChecked();
  });

  it('treats labels that differ only in case as one feeling, in every script', async () => {
    const phone = await renderEditor();

    for (const label of ['Тоска', 'тоска', 'Żal', 'żal', 'Zal']) await addFeeling(label);

    const { feelings } = await phone.readJournal();
    expect(feelings.slice(8).map(({ label }) => label)).toEqual(['Тоска', 'Żal', 'Zal']);
  });
});

describe('Save', () => {
  it('saves once on a double tap', async () => {
    const phone = await renderEditor();
    await writeEnding();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForShelf();

    expect((await phone.readJournal()).endings).toHaveLength(1);
  });

  it('announces the save', async () => {
    const { services } = await renderEditor();
    await writeEnding();

    await saveToShelf();

    expect(services.systemCalls.getState()).toContain('announceMessage(Ending saved)');
  });

  it('keeps the text when the disk is full', async () => {
    const { conditions } = await renderEditor();
    await writeEnding('And the lamp went out.');

    conditions.setState({ storage: 'full' });
    await pressButtons('Save');

    await screen.findByText("Couldn't save this ending");
    expect(screen.getByLabelText('Closing line')).toHaveDisplayValue('And the lamp went out.');
  });

  it('succeeds on Retry once the disk has space', async () => {
    const { conditions } = await renderEditor();
    await writeEnding();
    conditions.setState({ storage: 'full' });
    await pressButtons('Save');
    await screen.findByText("Couldn't save this ending");

    conditions.setState({ storage: 'available' });
    await pressButtons('Retry');

    await expectShelfTitles(['New']);
  });
});
