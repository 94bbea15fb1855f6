import { clearCollection, listDocuments } from '../support/admin';
import { createEmail, createWrongCode } from '../support/inbox';
import { requestCode, verifyCode } from '../support/requests';

const ACCEPTED = { status: 200, result: { customToken: expect.any(String) } };
const REJECTED = { status: 400, error: { details: { reason: 'invalid-code' } } };

async function submitRepeatedly(email: string, code: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await verifyCode(email, code);
}

function submitConcurrently(email: string, code: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, code)));
}

function convertToFullWidth(code: string) {
  return code.replace(/\d/g, (digit) => String.fromCodePoint(0xff10 + Number(digit)));
}

beforeEach(() => clearCollection('signInCodes'));

it.each([
  ['as mailed', (code: string) => code],
  ['with whitespace', (code: string) => ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`],
  ['with a hyphen', (code: string) => `${code.slice(0, 3)}-${code.slice(3)}`],
  ['in full-width digits', convertToFullWidth],
])('accepts the code %s', async (_description, formatCode) => {
  const { email, code } = await requestCode();

  expect(await verifyCode(email, formatCode(code))).toEqual(ACCEPTED);
});

it('trims and lowercases the address', async () => {
  const { email, code } = await requestCode();

  expect(await verifyCode(` ${email.toUpperCase()} `, code)).toEqual(ACCEPTED);
});

it('rejects a wrong code', async () => {
  const { email, code } = await requestCode();

  expect(await verifyCode(email, createWrongCode(code))).toMatchObject(REJECTED);
});

it.each([undefined, '', '12345', '1234567', 'abcdef', 123456])(
  'rejects the malformed code %p',
  async (code) => {
    const { email } = await requestCode();

    expect(await verifyCode(email, code)).toMatchObject(REJECTED);
  },
);

it('rejects a code that was mailed to another address', async () => {
  const { code } = await requestCode();

  expect(await verifyCode(createEmail(), code)).toMatchObject(REJECTED);
});

it('rejects an expired code', async () => {
  const { email, code } = await requestCode();
  const [document] = await listDocuments('signInCodes');
  await document.ref.update({ expiresAt: new Date() });

  expect(await verifyCode(email, code)).toMatchObject(REJECTED);
});

it('rejects a used code', async () => {
  const { email, code } = await requestCode();
  await verifyCode(email, code);

  expect(await verifyCode(email, code)).toMatchObject(REJECTED);
});

it('rejects a code after a newer one is sent', async () => {
  const { email, code } = await requestCode();
  await requestCode(email);

  expect(await verifyCode(email, code)).toMatchObject(REJECTED);
});

it('accepts the code on the fifth attempt', async () => {
  const { email, code } = await requestCode();
  await submitRepeatedly(email, createWrongCode(code), 4);

  expect(await verifyCode(email, code)).toEqual(ACCEPTED);
});

it('rejects the code on the sixth attempt', async () => {
  const { email, code } = await requestCode();
  await submitRepeatedly(email, createWrongCode(code), 5);

  expect(await verifyCode(email, code)).toMatchObject(REJECTED);
});

it('accepts a new code after the attempts are exhausted', async () => {
  const { email, code } = await requestCode();
  await submitRepeatedly(email, createWrongCode(code), 5);
  const { code: newCode } = await requestCode(email);

  expect(await verifyCode(email, newCode)).toEqual(ACCEPTED);
});

it('accepts exactly one of several concurrent uses', async () => {
  const { email, code } = await requestCode();

  const responses = await submitConcurrently(email, code, 4);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400, 400]);
});

it('evaluates exactly five of seven concurrent wrong attempts', async () => {
  const { email, code } = await requestCode();

  await submitConcurrently(email, createWrongCode(code), 7);

  const [document] = await listDocuments('signInCodes');
  expect(document.get('attemptCount')).toBe(5);
});
