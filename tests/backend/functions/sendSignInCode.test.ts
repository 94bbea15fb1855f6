import { clearCollection, listDocuments } from '../support/admin';
import { createEmail, listMessages } from '../support/inbox';
import { registerAccount, requestCode, sendCode } from '../support/requests';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => clearCollection('signInCodes'));

it('mails one six-digit code in the subject, the text and the HTML', async () => {
  const { email, code } = await requestCode();

  const textWithCode = expect.stringContaining(code);
  expect(await listMessages(email)).toMatchObject([
    { subject: textWithCode, text: textWithCode, html: textWithCode },
  ]);
});

it('trims and lowercases the address', async () => {
  const email = createEmail();

  await sendCode(` ${email.toUpperCase()}\n`);

  expect(await listMessages(email)).toHaveLength(1);
});

it('delivers to an address with an apostrophe and a plus sign', async () => {
  const email = `o'hara+${createEmail()}`;

  await sendCode(email);

  expect(await listMessages(email)).toHaveLength(1);
});

it('stores only hashes of the code and the address', async () => {
  await requestCode();

  const [document] = await listDocuments('signInCodes');
  const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect({ id: document.id, ...document.data() }).toEqual({
    id: hash,
    codeHash: hash,
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

it('sets the expiry to 10 minutes after the request', async () => {
  const startTimeMs = Date.now();

  await requestCode();

  const [document] = await listDocuments('signInCodes');
  const issueTimeMs = document.get('expiresAt').toMillis() - TEN_MINUTES_MS;
  expect(issueTimeMs).toBeGreaterThanOrEqual(startTimeMs);
  expect(issueTimeMs).toBeLessThanOrEqual(Date.now());
});

it('responds identically whether or not the address has an account', async () => {
  const account = await registerAccount();

  const responses = [await sendCode(account.email), await sendCode(createEmail())];

  expect(responses).toEqual(Array(2).fill({ status: 200, result: null }));
});

it.each([
  ['missing', undefined],
  ['not a string', ['reader@example.com']],
  ['without a domain', 'reader'],
  ['a list of recipients', 'reader@example.com,other@example.com'],
  ['followed by a header', 'reader@example.com\r\nBcc: other@example.com'],
  ['longer than 254 characters', `${'a'.repeat(243)}@example.com`],
])('rejects an address that is %s', async (_description, email) => {
  const response = await sendCode(email);

  expect(response).toMatchObject({ status: 400, error: { details: { reason: 'invalid-email' } } });
});

it('responds with 503 when the SMTP server rejects the message', async () => {
  const response = await sendCode('reader@example.invalid');

  expect(response.status).toBe(503);
});
