import { screen, waitFor } from '@testing-library/react-native';

import { buildEnding } from '../support/builders';
import { createConnection } from '../support/database';
import { buildSignedInOptions } from './support/accountActions';
import { expectShelfTitles, pressButtons, pressControl, startAddBook } from './support/actions';
import { catalogueServer } from './support/catalogueServer';
import { launchApp, renderApp } from './support/renderApp';
import { createTestPhone } from './support/testPhone';

describe('launch', () => {
  it.each(['available', 'unreadable'])(
    'hides the splash screen when the storage is %s',
    async (storage) => {
      const { services } = await renderApp({ conditions: { storage } });

      await waitFor(() => expect(services.systemCalls.getState()).toContain('hideSplashScreen'));
    },
  );

  it.each([
    ['signed out', {}],
    ['signed in', buildSignedInOptions('none')],
  ])('makes no request for a free reader who is %s', async (_, options) => {
    const phone = await createTestPhone(options);
    const getEntitlement = jest.spyOn(phone.services.billing, 'getEntitlement');

    await launchApp(phone);

    expect(getEntitlement).not.toHaveBeenCalled();
    expect(catalogueServer.requests).toEqual([]);
  });

  it('deletes the files that the previous run left', async () => {
    const phone = await createTestPhone();
    await phone.services.mediaStore.put('photo.jpg', [new Uint8Array(1)]);

    await launchApp(phone);

    expect(phone.services.mediaStore.files.size).toBe(0);
  });

  it('shows an error for a corrupt database, and writes nothing to it', async () => {
    const phone = await createTestPhone({ databaseFile: new Uint8Array(4096).fill(7) });
    const connection = await phone.services.openSqlConnection();
    const execute = jest.spyOn(connection, 'execute');
    jest.spyOn(phone.services, 'openSqlConnection').mockResolvedValue(connection);

    await launchApp(phone);

    expect(screen.getByText("Couldn't open your journal")).toBeVisible();
    expect(new Set(execute.mock.calls.map(([sql]) => sql.split(' ')[0]))).toEqual(
      new Set(['PRAGMA']),
    );
  });

  it('opens the shelf on Try again once the database is readable', async () => {
    const { conditions } = await renderApp({
      endings: [buildEnding()],
      conditions: { storage: 'unreadable' },
    });

    conditions.setState({ storage: 'available' });
    await pressButtons('Try again');

    await expectShelfTitles(['The Lamp']);
  });

  it('asks for an update when the database is from a newer version', async () => {
    const connection = await createConnection();
    await connection.execute('PRAGMA user_version = 99');

    await renderApp({ databaseFile: connection.exportFile() });

    expect(screen.getByText('Update Lastleaf')).toBeVisible();
  });

  it.each([
    '{"state":',
    '[]',
    'null',
    '{"version":1,"state":{"shelfView":7,"activeFilterFeelingId":"x","account":1}}',
  ])(
    'uses the defaults and keeps the endings when the stored settings are %s',
    async (corruptValue) => {
      await renderApp({
        endings: [buildEnding()],
        storedItems: { settings: corruptValue, account: corruptValue },
      });

      await expectShelfTitles(['The Lamp']);
      expect(screen.getByRole('button', { name: 'Show spines' })).toBeVisible();
    },
  );

  it('ignores a stored filter whose feeling does not exist', async () => {
    const state = { activeFilterFeelingId: '00000000-0000-4000-8000-0000000000ff' };

    await renderApp({
      endings: [buildEnding()],
      storedItems: { settings: JSON.stringify({ version: 1, state }) },
    });

    await expectShelfTitles(['The Lamp']);
  });
});

describe('failures', () => {
  it('reports settings that cannot be saved', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressControl('radio', /^Hopeful/);

    expect(await screen.findByText("Couldn't save your settings")).toBeOnTheScreen();
  });

  it('returns to the shelf after a render error', async () => {
    await renderApp({ endings: [buildEnding()], conditions: { camera: 'render-error' } });
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => {});
    await startAddBook('Scan barcode');
    await screen.findByText('Something went wrong');

    await pressButtons('Try again');

    await expectShelfTitles(['The Lamp']);
  });
});
