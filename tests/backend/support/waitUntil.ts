import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`condition is false after ${TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Revocation has a resolution of one second, and affects only tokens from an earlier second. */
export function waitForNextSecond(): Promise<void> {
  const nextSecondMs = (Math.floor(Date.now() / 1000) + 1) * 1000;
  return waitUntil(() => Date.now() >= nextSecondMs);
}
