import { randomBytes } from 'node:crypto';

import {
  getAuthEmulatorUrl,
  getEmulatorSettings,
  LOOPBACK_HOST,
} from '../../../dev/firebase/addresses';
import { createEmail, readLatestCode } from './inbox';

export const PASSWORD = 'correct horse battery';

const { apiKey, functionsUrl } = getEmulatorSettings(LOOPBACK_HOST);

export function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export async function callFunction(name: string, data: unknown, headers?: Record<string, string>) {
  const response = await postJson(`${functionsUrl}/${name}`, { data }, headers);
  return { status: response.status, ...(await response.json()) };
}

export async function callAuthApi(method: string, body: object) {
  const url = `${getAuthEmulatorUrl(LOOPBACK_HOST)}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${apiKey}`;
  const response = await postJson(url, { ...body, returnSecureToken: true });
  return response.json();
}

/** A random /64 in the IPv6 documentation range. It is used only as a header value. */
export function createCallerAddress(): string {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

/** Sets X-Forwarded-For as Google's front end would; the emulator adds no entry. */
export function sendCode(email: unknown, forwardedFor = createCallerAddress()) {
  return callFunction('sendSignInCode', { email }, { 'X-Forwarded-For': forwardedFor });
}

export function verifyCode(email: string, code: unknown) {
  return callFunction('verifySignInCode', { email, code });
}

export function getEntitlement(idToken: string, data: unknown = null) {
  return callFunction('getEntitlement', data, { Authorization: `Bearer ${idToken}` });
}

export async function requestCode(email = createEmail()) {
  await sendCode(email);
  return { email, code: await readLatestCode(email) };
}

export async function signInByCode(email: string): Promise<{ idToken: string }> {
  const { code } = await requestCode(email);
  const { result } = await verifyCode(email, code);
  return callAuthApi('signInWithCustomToken', { token: result.customToken });
}

/** Registers an unverified address with `PASSWORD`. */
export async function registerAccount() {
  const email = createEmail();
  const { localId, idToken } = await callAuthApi('signUp', { email, password: PASSWORD });
  return { email, userId: localId, idToken };
}
