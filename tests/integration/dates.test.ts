import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickFinishDate,
  pressButtons,
  saveToShelf,
  startManualEnding,
  writeEnding,
} from './support/actions';
import { setLocalTime } from './support/lifecycle';
import { relaunchApp, renderApp } from './support/renderApp';

describe('finish date', () => {
  it('defaults to the local date late in the evening', async () => {
    setLocalTime('2025-03-01T22:30', 'America/Chicago');
    const phone = await renderApp();

    await startManualEnding();
    await writeEnding();
    await saveToShelf();

    const { endings } = await phone.readJournal();
    expect(endings[0]).toMatchObject({
      finishedOn: '2025-03-01',
      savedAt: expect.stringMatching(/^2025-03-02T04:3/),
    });
  });

  it('stays unchanged, and allows an edit, in a time zone where it is tomorrow', async () => {
    setLocalTime('2025-06-01T09:00', 'Asia/Tokyo');
    const phone = await renderApp();
    await startManualEnding();
    await writeEnding();
    await pickFinishDate(phone, '2025-06-01');
    await saveToShelf();

    setLocalTime('2025-05-31T16:00', 'Pacific/Honolulu');
    await relaunchApp(phone);
    await pressButtons(/^The Lamp/, 'Edit');
    await fillField('Closing line', 'Edited.');
    await pressButtons('Save');

    expect(await screen.findByText('Finished 1 June 2025')).toBeVisible();
    expect(screen.getByText('Edited.')).toBeVisible();
  });

  it('rejects a date in the future', async () => {
    setLocalTime('2025-03-01T10:00');
    const phone = await renderApp();
    await startManualEnding();

    await pickFinishDate(phone, '2025-03-02');

    expect(await screen.findByText("The finish date can't be in the future")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finished on, Today' })).toBeVisible();
  });
});
