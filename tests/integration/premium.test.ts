import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { BillingError } from '@/services/billing';

import { buildEnding } from '../support/builders';
import { buildEntitlement, buildSignedInOptions, signInWithCode } from './support/accountActions';
import { pressButtons, pressControl } from './support/actions';
import { renderApp } from './support/renderApp';

const OPEN_PREMIUM = ['Settings', /^Premium,/];
const OPEN_EXPORT = ['Settings', 'Export Book of Endings'];
const PAYWALL_TITLE = 'Your shelf, as a book';

async function renderPremium(status, billing = 'succeed') {
  const phone = await renderApp({ ...buildSignedInOptions(status), conditions: { billing } });
  await pressButtons(...OPEN_PREMIUM);
  return phone;
}

describe('Premium', () => {
  it('lists three plans with their prices', async () => {
    await renderPremium('none');

    const plans = await screen.findAllByRole('radio');

    expect(plans.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Annual, $14.99, $1.25 a month',
      'Quarterly, $4.99, $1.66 a month',
      'Monthly, $1.99, $1.99 a month',
    ]);
  });

  it('returns to the selected plan after sign-in', async () => {
    await renderApp();
    await pressButtons(...OPEN_PREMIUM);
    await pressControl('radio', /^Quarterly/);

    await pressButtons('Subscribe');
    await signInWithCode();

    expect(await screen.findByRole('radio', { name: /^Quarterly/ })).toBeChecked();
  });

  it('shows the purchased plan', async () => {
    await renderPremium('none');
    await pressControl('radio', /^Monthly/);

    await pressButtons('Subscribe');

    await screen.findByText('Premium is yours');
    expect(screen.getByText('Monthly')).toBeVisible();
  });

  it('shows no error when the checkout is cancelled', async () => {
    const { services } = await renderPremium('none', 'cancel');
    const purchase = jest.spyOn(services.billing, 'purchase');

    await pressButtons('Subscribe');
    await waitFor(() => expect(purchase).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Subscribe', busy: false });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('explains a failed purchase', async () => {
    await renderPremium('none', 'fail');

    await pressButtons('Subscribe');

    expect(await screen.findByText("The purchase didn't go through")).toBeVisible();
  });

  it('loads the plans on Retry after a timeout', async () => {
    const { conditions } = await renderPremium('none', 'timeout');
    await screen.findByText("Can't reach the store");

    conditions.setState({ billing: 'succeed' });
    await pressButtons('Retry');

    expect(await screen.findByText('$14.99')).toBeVisible();
  });

  it('offers Retry instead of Subscribe when the entitlement check fails', async () => {
    const { services } = await renderApp(buildSignedInOptions('none'));
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockRejectedValue(new BillingError('unreachable'));

    await pressButtons(...OPEN_PREMIUM);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
  });

  it('restores a subscription while the store is unavailable', async () => {
    const { services } = await renderPremium('none', 'store-unavailable');
    await screen.findByText("The store isn't available");
    jest.spyOn(services.billing, 'restore').mockResolvedValue(buildEntitlement('active'));

    await pressButtons('Restore purchases');

    expect(await screen.findByText('Premium is yours')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await renderPremium('none');

    await pressButtons('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeVisible();
  });

  it.each([
    ['active', '1 June 2099'],
    ['grace', "Your last payment didn't go through"],
    ['expired', /It ended on 1 June 2020/],
  ])('describes the status %s', async (status, expectedText) => {
    await renderPremium(status);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('signs the reader out when the server rejects the session', async () => {
    const { services } = await renderApp(buildSignedInOptions('none'));
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockRejectedValue(new BillingError('sign-in-required'));

    await pressButtons('Settings');

    expect(await screen.findByRole('button', { name: 'Account, Sign in' })).toBeVisible();
  });
});

describe('export gate', () => {
  it.each([
    [6, 'Generate PDF'],
    [8, PAYWALL_TITLE],
  ])('offline, %i days after the last check, shows "%s"', async (dayCount, expectedText) => {
    const account = buildSignedInOptions('active', subDays(new Date(), dayCount));
    await renderApp({ ...account, endings: [buildEnding()], conditions: { billing: 'timeout' } });

    await pressButtons(...OPEN_EXPORT);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('locks when the server reports that a cached subscription has expired', async () => {
    await renderApp({
      ...buildSignedInOptions('active'),
      entitlement: buildEntitlement('expired'),
    });

    await pressButtons(...OPEN_EXPORT);

    expect(await screen.findByText(PAYWALL_TITLE)).toBeVisible();
  });

  it('asks a subscriber with an empty shelf to add an ending', async () => {
    await renderApp(buildSignedInOptions('grace'));

    await pressButtons(...OPEN_EXPORT);

    expect(await screen.findByText('Add an ending first')).toBeVisible();
  });
});
