import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { getCallerId } from './caller';
import { computeHash } from './hash';
import { parseEmail } from './input';
import { sendMail } from './mail';
import { CALLER_CODES_PER_HOUR, HASH_KEY, MAX_INSTANCE_COUNT, SMTP_PASSWORD } from './parameters';
import { enforceRateLimits, type RateLimit } from './rateLimits';
import { CODE_LIFETIME_MINUTES, issueCode } from './signInCodes';
import { renderSignInMessage } from './signInMessage';
import { redactSmtpError } from './smtpError';

const HOUR_MS = 3_600_000;

const EMAIL_RATE_LIMITS: RateLimit[] = [
  { maxRequestCount: 5, windowMs: HOUR_MS },
  { maxRequestCount: 10, windowMs: 24 * HOUR_MS },
];

/** Never looks up the account, so neither the response nor its timing reveals whether one exists. */
export const sendSignInCode = onCall<unknown>(
  { secrets: [HASH_KEY, SMTP_PASSWORD], maxInstances: MAX_INSTANCE_COUNT },
  async (request): Promise<void> => {
    const email = parseEmail(request.data);
    const callerId = getCallerId(request.rawRequest.get('X-Forwarded-For'));

    // The caller is checked first, so that a blocked caller cannot exhaust the quota of `email`.
    await enforceRateLimits(computeHash('caller', callerId), [
      { maxRequestCount: CALLER_CODES_PER_HOUR.value(), windowMs: HOUR_MS },
    ]);
    await enforceRateLimits(computeHash('email', email), EMAIL_RATE_LIMITS);

    const code = await issueCode(email);
    try {
      await sendMail(email, renderSignInMessage(code, CODE_LIFETIME_MINUTES));
    } catch (error) {
      logger.error('SMTP delivery failed', redactSmtpError(error));
      throw new HttpsError('unavailable', 'SMTP delivery failed');
    }
  },
);
