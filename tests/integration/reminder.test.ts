import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButtons,
  pressControl,
  saveToShelf,
  startManualEnding,
  waitForSheetToClose,
  writeEnding,
} from './support/actions';
import { setAppState, setLocalTime } from './support/lifecycle';
import { launchApp, relaunchApp, renderApp } from './support/renderApp';
import { createTestPhone } from './support/testPhone';

const ADD_BOOK_TITLE = 'Which book ended?';
const BLOCKED_MESSAGE = 'Allow notifications in system settings';

async function renderEnabledReminder() {
  setLocalTime('2025-03-01T10:00');
  const phone = await renderApp();
  await pressButtons('Settings');
  await pressControl('switch', /^Remind me/);
  await screen.findByRole('switch', { checked: true });
  return phone;
}

async function saveAnyEnding() {
  await startManualEnding();
  await writeEnding();
  await saveToShelf();
}

describe('reminder schedule', () => {
  it('asks "Did a book end recently?" every 14 days', async () => {
    const { services } = await renderEnabledReminder();

    expect([...services.notifications.pending.values()]).toMatchObject([
      { title: 'Did a book end recently?', intervalDays: 14 },
    ]);
  });

  it('shows the next repetition when the app was not opened', async () => {
    const phone = await renderEnabledReminder();

    setLocalTime('2025-04-02T10:00');
    await relaunchApp(phone);
    await pressButtons('Settings');

    expect(await screen.findByText('Next on 12 April')).toBeVisible();
  });

  it('restarts the interval on save', async () => {
    const { services } = await renderEnabledReminder();
    await pressButtons('Back');

    setLocalTime('2025-03-10T10:00');
    await saveAnyEnding();

    await pressButtons('Settings');
    expect(await screen.findByText('Next on 24 March')).toBeVisible();
    expect(
      [...services.notifications.pending.values()].map(({ scheduledAt }) => scheduledAt.getDate()),
    ).toEqual([10]);
  });

  it('stays off on save', async () => {
    const { services } = await renderApp();

    await saveAnyEnding();

    expect(services.notifications.pending.size).toBe(0);
  });
});

describe('reminder permission', () => {
  it('reverts the switch and offers Open Settings when denied', async () => {
    await renderApp({ conditions: { notificationPermission: 'denied' } });
    await pressButtons('Settings');

    await pressControl('switch', /^Remind me/);

    expect(await screen.findByText(BLOCKED_MESSAGE)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('turns the reminder off when the permission was revoked in the background', async () => {
    const { conditions } = await renderEnabledReminder();
    await setAppState('background');

    conditions.setState({ notificationPermission: 'denied' });
    await setAppState('active');

    expect(await screen.findByText(BLOCKED_MESSAGE)).toBeVisible();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('reminder press', () => {
  it('opens Add Book from a cold start', async () => {
    const phone = await createTestPhone();
    phone.services.notifications.pressNotification();

    await launchApp(phone);

    expect(await screen.findByText(ADD_BOOK_TITLE)).toBeOnTheScreen();
  });

  it('opens Add Book from the background', async () => {
    const { services } = await renderApp();
    await setAppState('background');

    services.notifications.pressNotification();
    await setAppState('active');

    expect(await screen.findByText(ADD_BOOK_TITLE)).toBeOnTheScreen();
  });

  it('waits for an open sheet to close', async () => {
    const { services } = await renderApp();
    await pressButtons('Settings', 'Delete all data');

    services.notifications.pressNotification();
    await pressButtons('Cancel');

    await screen.findByText(ADD_BOOK_TITLE);
    expect(screen.queryByText('Delete all data?')).not.toBeOnTheScreen();
  });

  it('keeps an open draft while another book is added', async () => {
    const { services } = await renderApp();
    await startManualEnding('First');
    await fillField('Closing line', 'And the lamp');

    services.notifications.pressNotification();
    await pressButtons(/^Type title/);
    await waitForSheetToClose();
    await fillField('Title', 'The Hobbit');
    await pressButtons('Search', /^The Hobbit,/);
    await writeEnding();
    await saveToShelf();

    await pressButtons('Continue writing, First');
    expect(await screen.findByLabelText('Closing line')).toHaveDisplayValue('And the lamp');
  });
});
