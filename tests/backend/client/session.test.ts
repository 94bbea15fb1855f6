import { REQUEST_TIMEOUT_MS } from '@/api/firebase/services';

import { TEST_LOGINS } from '../../../dev/firebase/testLogins';
import { launchApp, storedItems } from '../support/client';
import { createEmail } from '../support/inbox';
import { PASSWORD, signInByCode } from '../support/requests';
import { waitForNextSecond } from '../support/waitUntil';

const TOKEN_LIFETIME_MS = 3_600_000;
const { email, password } = TEST_LOGINS.active;

async function launchSignedIn() {
  const services = await launchApp();
  await services.authentication.signInWithPassword(email, password);
  return services;
}

function disconnectNetwork() {
  return jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
}

/** Delivers the response from `endpoint` only after the client's timeout has elapsed. */
function delayResponse(endpoint: string) {
  const realFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const response = await realFetch(url, request);
    const body = await response.text();
    if (String(url).includes(endpoint)) jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    return new Response(body, response);
  });
}

beforeEach(() => {
  // Also discards the timer that firebase/auth leaves pending after a failed request.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'Date'] });
});

it('persists the session across a restart', async () => {
  await launchSignedIn();

  const { billing } = await launchApp();

  expect(await billing.getEntitlement()).toMatchObject({ status: 'active' });
});

it('requires a sign-in after signOut', async () => {
  const { authentication, billing } = await launchSignedIn();

  await authentication.signOut();

  await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'sign-in-required' });
});

it('requires a sign-in after the session is revoked', async () => {
  const { authentication, billing } = await launchApp();
  const account = await authentication.createAccount(createEmail(), PASSWORD);
  await waitForNextSecond();

  await signInByCode(account.email);

  await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'sign-in-required' });
});

describe('offline', () => {
  it('rejects a password sign-in with unreachable', async () => {
    const { authentication } = await launchApp();
    disconnectNetwork();

    const signIn = authentication.signInWithPassword(email, password);

    await expect(signIn).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects a code request with unreachable', async () => {
    const { authentication } = await launchApp();
    disconnectNetwork();

    const request = authentication.sendSignInCode(email);

    await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects getEntitlement with unreachable when the ID token needs a refresh', async () => {
    const { billing } = await launchSignedIn();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TOKEN_LIFETIME_MS);
    disconnectNetwork();

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('keeps the session through a restart', async () => {
    await launchSignedIn();
    const fetchMock = disconnectNetwork();
    const { billing } = await launchApp();
    await Promise.allSettled([billing.getEntitlement()]);

    fetchMock.mockRestore();

    expect(await billing.getEntitlement()).toMatchObject({ status: 'active' });
  });

  it('removes the persisted session on signOut', async () => {
    await launchSignedIn();
    disconnectNetwork();
    const { authentication } = await launchApp();

    await authentication.signOut();

    expect(storedItems.size).toBe(0);
  });
});

describe('on a slow network', () => {
  it('rejects a sign-in with timeout', async () => {
    const { authentication } = await launchApp();
    delayResponse('accounts:signInWithPassword');

    const signIn = authentication.signInWithPassword(email, password);

    await expect(signIn).rejects.toMatchObject({ code: 'timeout' });
  });

  it('leaves no session when a sign-in completes after its timeout', async () => {
    const { authentication, billing } = await launchApp();
    // accounts:lookup is the last request of a sign-in.
    delayResponse('accounts:lookup');

    await Promise.allSettled([authentication.signInWithPassword(email, password)]);
    await new Promise(setImmediate);

    expect(storedItems.size).toBe(0);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'sign-in-required' });
  });

  it('rejects getEntitlement with unreachable', async () => {
    const { billing } = await launchSignedIn();
    delayResponse('getEntitlement');

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });
});
