import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { COLORS } from '@/theme/colors';

import { buildEnding } from '../support/builders';
import { buildSignedInOptions } from './support/accountActions';
import { pressButtons, pressControl } from './support/actions';
import { ACCOUNT } from './support/fakeAuthentication';
import { relaunchApp, renderApp } from './support/renderApp';

const ENDINGS = [buildEnding(), buildEnding()];

async function deleteAllData() {
  await pressButtons('Delete all data', 'Delete everything');
  await screen.findByRole('heading', { name: 'Shelf' });
}

describe('Appearance', () => {
  it('keeps the dark scheme after a relaunch', async () => {
    const phone = await renderApp();
    await pressButtons('Settings', 'Appearance, System');
    await pressControl('radio', 'Dark');

    await relaunchApp(phone);

    expect(screen.getByText('Shelf')).toHaveStyle({ color: COLORS.dark.textPrimary });
  });

  it('applies the choice to native views', async () => {
    const { services } = await renderApp();
    await pressButtons('Settings', 'Appearance, System');

    await pressControl('radio', 'Light');

    expect(services.systemCalls.getState()).toContain('setAppearance(light)');
  });
});

describe('Privacy', () => {
  it.each(['Open Library', "Google's ML Kit", 'Sign-in, only for Premium'])(
    'has a section on %s',
    async (recipient) => {
      await renderApp();

      await pressButtons('Settings', 'Privacy');

      expect(screen.getByText(recipient)).toBeVisible();
    },
  );
});

describe('Delete all data', () => {
  it('states the number of endings', async () => {
    await renderApp({ endings: ENDINGS });

    await pressButtons('Settings', 'Delete all data');

    expect(screen.getByText(/This erases 2 endings/)).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap', async () => {
    await renderApp({ endings: ENDINGS });
    await pressButtons('Settings');

    fireEvent.press(screen.getByRole('button', { name: 'Delete all data' }));

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it("moves the screen reader's focus to the sheet", async () => {
    const { services } = await renderApp();

    await pressButtons('Settings', 'Delete all data');

    await waitFor(() => expect(services.systemCalls.getState()).toContain('focusElement'));
  });

  it('ends on the empty shelf, without the filter', async () => {
    await renderApp({ endings: ENDINGS });
    await pressControl('radio', /^Haunted/);
    await pressButtons('Settings');

    await deleteAllData();

    expect(screen.getByText('No endings yet')).toBeVisible();
  });

  it('cancels the reminder', async () => {
    const { services } = await renderApp({ endings: ENDINGS });
    await pressButtons('Settings');
    await pressControl('switch', /^Remind me/);
    await screen.findByRole('switch', { checked: true });

    await deleteAllData();

    expect(services.notifications.pending.size).toBe(0);
  });

  it('deletes exported files', async () => {
    const { services } = await renderApp({ endings: ENDINGS });
    await services.mediaStore.put('Book-of-Endings.pdf', [new Uint8Array(1)]);
    await pressButtons('Settings');

    await deleteAllData();

    expect(services.mediaStore.files.size).toBe(0);
  });

  it('deletes cached covers', async () => {
    const { services } = await renderApp({ endings: ENDINGS });
    await pressButtons('Settings');

    await deleteAllData();

    expect(services.systemCalls.getState()).toContain('clearCoverCache');
  });

  it('keeps the account', async () => {
    await renderApp({ endings: ENDINGS, ...buildSignedInOptions('active') });
    await pressButtons('Settings');

    await deleteAllData();

    await pressButtons('Settings');
    expect(screen.getByText(ACCOUNT.email)).toBeVisible();
  });
});
