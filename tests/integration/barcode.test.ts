import { screen } from '@testing-library/react-native';

import { BOOK_BARCODE, GROCERY_BARCODE, UNKNOWN_BOOK_BARCODE } from '../../dev/fakes/conditions';
import {
  expectShelfTitles,
  fillField,
  openCamera,
  pressButtons,
  saveToShelf,
  scanBarcode,
  showCodes,
  startAddBook,
  user,
  writeEnding,
} from './support/actions';
import { catalogueServer } from './support/catalogueServer';
import { setAppState } from './support/lifecycle';
import { renderApp } from './support/renderApp';

const MATCH = /^Pride and Prejudice, Jane Austen/;

const findMatch = () => screen.findByRole('button', { name: MATCH });

describe('Scan Barcode', () => {
  it('makes one request and one haptic however many frames report the code', async () => {
    const phone = await renderApp();
    await openCamera(phone, 'Scan barcode');

    for (let frameIndex = 0; frameIndex < 5; frameIndex++) await showCodes(phone, BOOK_BARCODE);
    await findMatch();

    expect(catalogueServer.requests).toHaveLength(1);
    expect(
      phone.services.systemCalls.getState().filter((name) => name === 'playSuccessHaptic'),
    ).toHaveLength(1);
  });

  it('takes 5 taps from the shelf to a saved ending', async () => {
    const phone = await renderApp();
    const press = jest.spyOn(user, 'press');

    await scanBarcode(phone, BOOK_BARCODE);
    await pressButtons(MATCH);
    await writeEnding();
    await saveToShelf();

    await expectShelfTitles(['Pride and Prejudice']);
    expect(press).toHaveBeenCalledTimes(5);
  });

  it.each([
    ['a grocery code', GROCERY_BARCODE],
    ['a wrong check digit', '9780141439519'],
  ])('shows "Not a book barcode" for %s', async (_, code) => {
    const phone = await renderApp();

    await scanBarcode(phone, code);

    expect(screen.getByText('Not a book barcode')).toBeVisible();
  });

  it('keeps scanning after another code', async () => {
    const phone = await renderApp();
    await scanBarcode(phone, GROCERY_BARCODE);

    await showCodes(phone, GROCERY_BARCODE, BOOK_BARCODE);

    expect(await findMatch()).toBeVisible();
  });

  it("saves the scanned edition's title, cover and ISBN", async () => {
    const phone = await renderApp();

    await scanBarcode(phone, '9788300000012');
    await pressButtons(/^Lalka/);
    await writeEnding();
    await saveToShelf();

    const { endings } = await phone.readJournal();
    expect(endings[0].book).toMatchObject({
      title: 'Lalka',
      isbn: '9788300000012',
      coverId: expect.any(Number),
      source: 'barcode',
    });
  });

  it('does not rescan the same book right after Back', async () => {
    const phone = await renderApp();
    await scanBarcode(phone, BOOK_BARCODE);
    await findMatch();
    await pressButtons('Back');

    await showCodes(phone, BOOK_BARCODE);

    expect(screen.getByText('Point at the barcode')).toBeVisible();
  });

  it('keeps an unmatched ISBN on the manual entry', async () => {
    const phone = await renderApp();

    await scanBarcode(phone, UNKNOWN_BOOK_BARCODE);
    await fillField('Title', 'Rare');
    await pressButtons('Continue');
    await writeEnding();
    await saveToShelf();

    const { endings } = await phone.readJournal();
    expect(endings[0].book).toMatchObject({ isbn: UNKNOWN_BOOK_BARCODE, source: 'manual' });
  });
});

describe('camera', () => {
  it('turns the torch on', async () => {
    const phone = await renderApp();
    await openCamera(phone, 'Scan barcode');

    await pressButtons('Turn torch on');

    expect(phone.services.camera.session.getState().isTorchOn).toBe(true);
  });

  it('stops when the screen loses focus', async () => {
    const phone = await renderApp();

    await scanBarcode(phone, BOOK_BARCODE);
    await findMatch();

    expect(phone.services.camera.session.getState().isActive).toBe(false);
  });

  it('stops in the background', async () => {
    const phone = await renderApp();
    await openCamera(phone, 'Scan barcode');

    await setAppState('background');

    expect(phone.services.camera.session.getState().isActive).toBe(false);
  });

  it('offers Open Settings when the permission is denied', async () => {
    const { services } = await renderApp({ conditions: { cameraPermission: 'denied' } });
    await startAddBook('Scan barcode');

    await pressButtons('Open Settings');

    expect(services.systemCalls.getState()).toContain('openSettings');
  });

  it('starts when the reader returns with the permission granted', async () => {
    const { conditions } = await renderApp({ conditions: { cameraPermission: 'denied' } });
    await startAddBook('Scan barcode');
    await pressButtons('Open Settings');
    await setAppState('background');

    conditions.setState({ cameraPermission: 'granted' });
    await setAppState('active');

    expect(await screen.findByText('Point at the barcode')).toBeVisible();
  });

  it.each([
    ['missing', 'No camera found'],
    ['in-use', "The camera didn't start"],
  ])('explains a camera that is %s', async (camera, expectedTitle) => {
    await renderApp({ conditions: { camera } });

    await startAddBook('Scan barcode');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });
});
