import { screen, waitFor } from '@testing-library/react-native';

import { encodeBackup } from '@/features/backup/backupFile';

import { createSampleJournal } from '../../dev/samples/sampleJournal';
import { buildEnding } from '../support/builders';
import { expectShelfTitles, pressButtons } from './support/actions';
import { setLocalTime } from './support/lifecycle';
import { renderApp } from './support/renderApp';

const OPEN_BACKUP = ['Settings', /^Back up and restore/];
const BACKUP_OF_600 = encodeBackup(createSampleJournal(600), new Date());

async function pickFile({ services }, bytes: Uint8Array, sizeBytes = bytes.length) {
  const uri = await services.mediaStore.put('picked.json', [bytes]);
  services.filePicker.pickFile.mockResolvedValueOnce({ uri, sizeBytes });
  await pressButtons('Choose a backup file');
}

describe('backup', () => {
  it('moves a shelf to a new phone', async () => {
    const oldPhone = await renderApp({ endings: [buildEnding()] });
    await pressButtons(...OPEN_BACKUP, 'Save a backup');
    await screen.findByText('Backup shared');
    await screen.unmountAsync();

    const newPhone = await renderApp();
    await pressButtons('Restore from a backup');
    await pickFile(newPhone, oldPhone.sharedFiles[0]);
    await pressButtons('Restore', 'See your shelf');

    await expectShelfTitles(['The Lamp']);
  });

  it('records the date of a shared backup', async () => {
    setLocalTime('2025-01-02T10:00');
    await renderApp({ endings: [buildEnding()] });

    await pressButtons(...OPEN_BACKUP, 'Save a backup');

    expect(await screen.findByText('Last backup 2 January')).toBeVisible();
  });

  it('records no date when the share sheet is dismissed', async () => {
    const { services } = await renderApp({
      endings: [buildEnding()],
      conditions: { sharing: 'dismissed' },
    });
    const shareFile = jest.spyOn(services.shareSheet, 'shareFile');

    await pressButtons(...OPEN_BACKUP, 'Save a backup');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Save a backup', busy: false });

    expect(screen.getByText('Never backed up')).toBeVisible();
  });

  it('reports a rejected share', async () => {
    await renderApp({ endings: [buildEnding()], conditions: { sharing: 'rejected' } });

    await pressButtons(...OPEN_BACKUP, 'Save a backup');

    expect(await screen.findByText("Couldn't share the backup")).toBeVisible();
  });
});

describe('restore', () => {
  it('previews the counts before it writes', async () => {
    const phone = await renderApp(createSampleJournal(4));
    await pressButtons(...OPEN_BACKUP);

    await pickFile(phone, BACKUP_OF_600);

    expect(await screen.findByText('596')).toBeVisible();
    expect((await phone.readJournal()).endings).toHaveLength(4);
  });

  it('adds nothing when the same 600 endings are restored again', async () => {
    const phone = await renderApp();
    await pressButtons(...OPEN_BACKUP);
    await pickFile(phone, BACKUP_OF_600);
    await pressButtons('Restore', 'See your shelf', ...OPEN_BACKUP);

    await pickFile(phone, BACKUP_OF_600);

    expect(await screen.findByText('Nothing to restore')).toBeVisible();
    expect((await phone.readJournal()).endings).toHaveLength(600);
  });

  it('names the cause of a truncated file, and changes nothing', async () => {
    const phone = await renderApp(createSampleJournal(4));
    await pressButtons(...OPEN_BACKUP);

    await pickFile(phone, BACKUP_OF_600.slice(0, 100_000));

    expect(await screen.findByText(/It is incomplete or damaged/)).toBeVisible();
    expect(await phone.readJournal()).toEqual(createSampleJournal(4));
  });

  it('rejects a file over 50 MB', async () => {
    const phone = await renderApp();
    await pressButtons(...OPEN_BACKUP);

    await pickFile(phone, BACKUP_OF_600, 50_000_001);

    expect(await screen.findByText(/It is over 50 MB/)).toBeVisible();
  });

  it('deletes its copy of the picked file', async () => {
    const phone = await renderApp();
    await pressButtons(...OPEN_BACKUP);

    await pickFile(phone, BACKUP_OF_600);
    await screen.findByText('Restore this backup?');

    expect(phone.services.mediaStore.files.size).toBe(0);
  });

  it('reports a full disk', async () => {
    const phone = await renderApp();
    await pressButtons(...OPEN_BACKUP);
    await pickFile(phone, BACKUP_OF_600);

    phone.conditions.setState({ storage: 'full' });
    await pressButtons('Restore');

    expect(await screen.findByText("Couldn't restore. Nothing has changed")).toBeVisible();
  });
});
