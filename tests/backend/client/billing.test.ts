import { LOOPBACK_HOST } from '../../../dev/firebase/addresses';
import { createEmulatorServices } from '../../../dev/firebase/clientServices';
import { TEST_LOGINS } from '../../../dev/firebase/testLogins';
import { createPersistence, launchApp, storedItems, terminateApp } from '../support/client';
import { createEmail } from '../support/inbox';
import { PASSWORD, requestCode } from '../support/requests';
import { getBackendUrl } from '../support/settings';

async function launchDevApp() {
  await terminateApp();
  return createEmulatorServices({
    host: LOOPBACK_HOST,
    backendUrl: getBackendUrl(),
    createPersistence,
    getBillingOutcome: () => 'succeed',
  });
}

it.each([
  ['none', TEST_LOGINS.free],
  ['active', TEST_LOGINS.active],
  ['grace', TEST_LOGINS.grace],
  ['expired', TEST_LOGINS.expired],
])('reads the status %s from the server', async (status, { email, password }) => {
  const { authentication, billing } = await launchApp();
  await authentication.signInWithPassword(email, password);

  expect(await billing.getEntitlement()).toMatchObject({ status });
});

it('activates the purchased plan for a persisted session', async () => {
  const { authentication } = await launchDevApp();
  await authentication.createAccount(createEmail(), PASSWORD);
  const { billing } = await launchDevApp();

  const entitlement = await billing.purchase('quarterly');

  expect(entitlement).toMatchObject({ status: 'active', plan: 'quarterly' });
});

it('restores a purchase on a new install', async () => {
  const firstInstall = await launchDevApp();
  const { email } = await firstInstall.authentication.createAccount(createEmail(), PASSWORD);
  const purchasedEntitlement = await firstInstall.billing.purchase('annual');
  storedItems.clear();
  const { authentication, billing } = await launchApp();
  const { code } = await requestCode(email);
  await authentication.signInWithCode(email, code);

  expect(await billing.restore()).toEqual(purchasedEntitlement);
});

it('rejects a purchase with sign-in-required when signed out', async () => {
  const { billing } = await launchDevApp();

  await expect(billing.purchase('annual')).rejects.toMatchObject({ code: 'sign-in-required' });
});
