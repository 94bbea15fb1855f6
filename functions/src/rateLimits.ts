import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

export interface RateLimit {
  maxRequestCount: number;
  windowMs: number;
}

const requestLogSchema = z.object({ requestTimesMs: z.array(z.number()) });

/** Counts one request for `subjectHash`, or rejects if that would exceed a sliding-window limit. */
export async function enforceRateLimits(subjectHash: string, limits: RateLimit[]): Promise<void> {
  const reference = getFirestore().collection('rateLimits').doc(subjectHash);
  const longestWindowMs = Math.max(...limits.map((limit) => limit.windowMs));

  const isAllowed = await getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const { requestTimesMs } = requestLogSchema.parse(snapshot.data() ?? { requestTimesMs: [] });
    const nowMs = Date.now();
    const listTimesWithin = (windowMs: number): number[] =>
      requestTimesMs.filter((timeMs) => timeMs > nowMs - windowMs);

    if (limits.some((limit) => listTimesWithin(limit.windowMs).length >= limit.maxRequestCount)) {
      return false;
    }
    transaction.set(reference, {
      requestTimesMs: [...listTimesWithin(longestWindowMs), nowMs],
      expiresAt: Timestamp.fromMillis(nowMs + longestWindowMs),
    });
    return true;
  });

  if (!isAllowed) throw new HttpsError('resource-exhausted', 'Rate limit exceeded');
}
