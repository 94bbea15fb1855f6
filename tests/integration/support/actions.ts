import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Modal, Platform } from 'react-native';

import { FakeCalendar } from '../../../dev/fakes/FakeCalendar';
import type { TestPhone } from './testPhone';

export const user = userEvent.setup();

/** Covers and spines are decorative, so queries for them must include hidden elements. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Presses each button in turn, once it is on the screen and enabled. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names)
    await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressControl(role: 'checkbox' | 'radio' | 'switch', name: string | RegExp) {
  await user.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field named `label`. */
export async function fillField(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function waitForSheetToClose() {
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
}

export async function startAddBook(method: 'Photograph last page' | 'Scan barcode' | 'Type title') {
  await pressButtons(/^Add (your first )?book$/, new RegExp(`^${method}`));
  await waitForSheetToClose();
}

export async function searchTitle(title: string) {
  await startAddBook('Type title');
  await fillField('Title', title);
  await pressButtons('Search');
}

export async function openCamera(
  phone: TestPhone,
  method: 'Photograph last page' | 'Scan barcode',
) {
  await startAddBook(method);
  await waitFor(() => expect(phone.services.camera.session.getState().isActive).toBe(true));
}

export async function showCodes(phone: TestPhone, ...codes: string[]) {
  await act(async () => phone.services.camera.emitCodes(codes));
}

export async function scanBarcode(phone: TestPhone, code: string) {
  await openCamera(phone, 'Scan barcode');
  await showCodes(phone, code);
}

export async function photographPage(phone: TestPhone) {
  await openCamera(phone, 'Photograph last page');
  await pressButtons('Take photo');
}

/** Opens Write Ending for a book that is entered manually. */
export async function startManualEnding(title = 'The Lamp') {
  await searchTitle('Emma');
  await pressButtons('Enter manually');
  await fillField('Title', title);
  await pressButtons('Continue');
  await screen.findByLabelText('Closing line');
}

export async function selectFeelings(...labels: string[]) {
  for (const label of labels) await pressControl('checkbox', label);
}

export async function writeEnding(
  closingLine = 'And the lamp went out.',
  feelingLabel = 'Haunted',
) {
  await fillField('Closing line', closingLine);
  await selectFeelings(feelingLabel);
}

export async function pickFinishDate(phone: TestPhone, calendarDate: string) {
  const date = parseISO(calendarDate);
  if (Platform.OS === 'android') phone.services.datePicker.pickDate.mockResolvedValueOnce(date);
  await pressButtons(/^Finished on/);
  if (Platform.OS === 'android') return;
  await act(async () => screen.UNSAFE_getByType(FakeCalendar).props.onChange(date));
  await pressButtons('Done');
  await waitForSheetToClose();
}

export async function waitForShelf() {
  await screen.findByLabelText('Filter by feeling');
}

export async function saveToShelf() {
  await pressButtons('Save');
  await waitForShelf();
}

export function listShelfBooks() {
  // FlashList recycles views, so a row's position is its top offset and not its index in the tree.
  const getRowOffset = (element) => element.props.style?.top ?? getRowOffset(element.parent);
  return screen
    .queryAllByRole('button', { name: /, finished \d/ })
    .sort((first, second) => getRowOffset(first) - getRowOffset(second));
}

function listShelfTitles() {
  return listShelfBooks().map((book) => book.props.accessibilityLabel.split(',')[0]);
}

export async function expectShelfTitles(expectedTitles: string[]) {
  await waitForShelf();
  await waitFor(() => expect(listShelfTitles()).toEqual(expectedTitles));
}
