import { clearCollection, listDocuments } from '../support/admin';
import { createEmail, listMessages, readLatestCode } from '../support/inbox';
import { createCallerAddress, sendCode, verifyCode } from '../support/requests';
import { CALLER_CODES_PER_HOUR } from '../support/settings';

const HOUR_MS = 3_600_000;

async function collectStatuses(
  requestCount: number,
  sendRequest: () => ReturnType<typeof sendCode>,
) {
  const statuses: number[] = [];
  while (statuses.length < requestCount) statuses.push((await sendRequest()).status);
  return statuses;
}

async function backdateRequests(durationMs: number) {
  for (const document of await listDocuments('rateLimits')) {
    const timesMs: number[] = document.get('requestTimesMs');
    await document.ref.update({ requestTimesMs: timesMs.map((timeMs) => timeMs - durationMs) });
  }
}

beforeEach(() => clearCollection('rateLimits'));

describe('per address', () => {
  it('allows five codes an hour, from any callers', async () => {
    const email = createEmail();

    const statuses = await collectStatuses(6, () => sendCode(email));

    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  it('counts another spelling as the same address', async () => {
    const email = createEmail();
    await collectStatuses(5, () => sendCode(email));

    const response = await sendCode(` ${email.toUpperCase()} `);

    expect(response.status).toBe(429);
  });

  it('mails five codes for seven concurrent requests', async () => {
    const email = createEmail();

    await Promise.all(Array.from({ length: 7 }, () => sendCode(email)));

    expect(await listMessages(email)).toHaveLength(5);
  });

  it('keeps the latest code valid when a request is refused', async () => {
    const email = createEmail();
    await collectStatuses(6, () => sendCode(email));

    const response = await verifyCode(email, await readLatestCode(email));

    expect(response.status).toBe(200);
  });

  it('allows another code after an hour', async () => {
    const email = createEmail();
    await collectStatuses(5, () => sendCode(email));
    await backdateRequests(HOUR_MS);

    const response = await sendCode(email);

    expect(response.status).toBe(200);
  });

  it('refuses the eleventh code of a day', async () => {
    const email = createEmail();
    await collectStatuses(5, () => sendCode(email));
    await backdateRequests(HOUR_MS);
    await collectStatuses(5, () => sendCode(email));
    await backdateRequests(HOUR_MS);

    const response = await sendCode(email);

    expect(response.status).toBe(429);
  });
});

describe('per caller', () => {
  const callerAddress = createCallerAddress();

  function exhaustCallerLimit() {
    return collectStatuses(CALLER_CODES_PER_HOUR + 1, () => sendCode(createEmail(), callerAddress));
  }

  it('allows CALLER_CODES_PER_HOUR codes, to any addresses', async () => {
    const statuses = await exhaustCallerLimit();

    expect(statuses).toEqual([...Array(CALLER_CODES_PER_HOUR).fill(200), 429]);
  });

  it('ignores an X-Forwarded-For entry that the client supplied', async () => {
    await exhaustCallerLimit();

    const response = await sendCode(createEmail(), `${createCallerAddress()}, ${callerAddress}`);

    expect(response.status).toBe(429);
  });

  it('does not count a blocked caller against the address', async () => {
    const email = createEmail();
    await exhaustCallerLimit();
    await collectStatuses(5, () => sendCode(email, callerAddress));

    const response = await sendCode(email, createCallerAddress());

    expect(response.status).toBe(200);
  });
});
