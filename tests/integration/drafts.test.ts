import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { buildEnding } from '../support/builders';
import {
  fillField,
  pressButtons,
  saveToShelf,
  startManualEnding,
  user,
  waitForSheetToClose,
  waitForShelf,
  writeEnding,
} from './support/actions';
import { pressAndroidBackButton, setAppState } from './support/lifecycle';
import { relaunchApp, renderApp } from './support/renderApp';

async function renderDraft(closingLine = 'And the lamp') {
  const phone = await renderApp();
  await startManualEnding('First');
  await user.type(screen.getByLabelText('Closing line'), closingLine);
  return phone;
}

async function expectOfferedDraft(title: string, expectedText: string) {
  await pressButtons(`Continue writing, ${title}`);
  expect(await screen.findByLabelText('Closing line')).toHaveDisplayValue(expectedText);
}

async function performSystemBack() {
  if (Platform.OS === 'android') return pressAndroidBackButton();
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

describe('drafts', () => {
  it('offers the whole draft after a termination', async () => {
    const phone = await renderDraft('And the lamp');

    await relaunchApp(phone);

    await expectOfferedDraft('First', 'And the lamp');
  });

  it('offers an unsaved edit after a termination', async () => {
    const phone = await renderApp({ endings: [buildEnding()] });
    await pressButtons(/^The Lamp/, 'Edit');
    await fillField('Closing line', 'Edited');

    await relaunchApp(phone);

    await expectOfferedDraft('The Lamp', 'Edited');
  });

  it('keeps a draft when another book is written and saved', async () => {
    const phone = await renderDraft('And the lamp');
    await relaunchApp(phone);

    await startManualEnding('Second');
    await writeEnding('Something else.');
    await saveToShelf();

    await expectOfferedDraft('First', 'And the lamp');
  });

  it('warns when the draft cannot be stored', async () => {
    const { conditions } = await renderDraft();

    conditions.setState({ storage: 'full' });
    await fillField('Closing line', 'More words');

    expect(await screen.findByText("Couldn't store your draft")).toBeVisible();
  });

  it('retries a failed write on backgrounding', async () => {
    const phone = await renderDraft();
    phone.conditions.setState({ storage: 'full' });
    await fillField('Closing line', 'More words');
    await screen.findByText("Couldn't store your draft");

    phone.conditions.setState({ storage: 'available' });
    await setAppState('background');

    expect(await phone.readDrafts()).toMatchObject([{ closingLine: 'More words' }]);
  });

  it('deletes the draft on save', async () => {
    const phone = await renderDraft();
    await writeEnding();

    await saveToShelf();

    expect(await phone.readDrafts()).toEqual([]);
  });

  it('deletes the draft on a confirmed discard', async () => {
    const phone = await renderDraft();
    await relaunchApp(phone);
    await expectOfferedDraft('First', 'And the lamp');

    await pressButtons('Back', 'Discard');
    await waitForShelf();

    expect(await phone.readDrafts()).toEqual([]);
  });

  it('offers the draft on the shelf after Finish later', async () => {
    await renderDraft('And the lamp');

    await pressButtons('Back', 'Finish later');

    await expectOfferedDraft('First', 'And the lamp');
  });

  it('keeps the text on Keep writing', async () => {
    await renderDraft('And the lamp');

    await pressButtons('Back', 'Keep writing');
    await waitForSheetToClose();

    expect(screen.getByLabelText('Closing line')).toHaveDisplayValue('And the lamp');
  });

  it('asks before the swipe gesture or the Android back button discards', async () => {
    await renderDraft();

    await performSystemBack();

    expect(await screen.findByText('Discard this ending?')).toBeOnTheScreen();
  });

  it('leaves an unchanged ending without a question', async () => {
    await renderApp({ endings: [buildEnding()] });
    await pressButtons(/^The Lamp/, 'Edit');
    await screen.findByLabelText('Closing line');

    await performSystemBack();

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  });
});
