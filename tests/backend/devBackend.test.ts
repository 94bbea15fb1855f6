import { EMULATORS } from '../../dev/firebase/addresses';
import { startBackend } from '../../dev/firebase/backend';
import { postJson, registerAccount } from './support/requests';
import { getBackendUrl } from './support/settings';

function postPurchase(idToken: string, planId: string) {
  return postJson(
    `${getBackendUrl()}/purchases`,
    { planId },
    { Authorization: `Bearer ${idToken}` },
  );
}

it('responds to GET /status with 200 once ready', async () => {
  const response = await fetch(`${getBackendUrl()}/status`);

  expect(response.status).toBe(200);
});

it('accepts the CORS preflight of POST /purchases', async () => {
  const response = await fetch(`${getBackendUrl()}/purchases`, { method: 'OPTIONS' });

  expect(response.ok).toBe(true);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(response.headers.get('Access-Control-Allow-Headers')).toContain('Authorization');
});

it('rejects a purchase with an invalid ID token', async () => {
  const response = await postPurchase('not-a-token', 'annual');

  expect(response.status).toBe(401);
});

it('rejects a purchase of an unknown plan', async () => {
  const { idToken } = await registerAccount();

  const response = await postPurchase(idToken, 'lifetime');

  expect(response.status).toBe(400);
});

it('names the port when another backend is running', async () => {
  const secondBackend = startBackend();

  await expect(secondBackend.ready).rejects.toThrow(`Port ${EMULATORS.auth.port} is in use`);
});
