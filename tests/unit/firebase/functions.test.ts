import { COLORS } from '@/theme/colors';

import { getCallerId } from '../../../functions/src/caller';
import { deriveStatus } from '../../../functions/src/entitlementStatus';
import { MESSAGE_COLORS, renderSignInMessage } from '../../../functions/src/signInMessage';

describe('getCallerId', () => {
  it.each([
    ['a single entry', '203.0.113.7', '203.0.113.7'],
    ['entries from the client', '198.51.100.1,text, 203.0.113.7', '203.0.113.7'],
    ['an IPv4-mapped address', '::ffff:203.0.113.7', '203.0.113.7'],
    ['an IPv6 address', '2001:DB8:1:2:a:b:c:d', '2001:db8:1:2::'],
    ['a compressed IPv6 address', '2001:db8::a:b:c', '2001:db8::'],
    ['a malformed last entry', '198.51.100.1, text', 'unknown'],
    ['a missing header', undefined, 'unknown'],
  ])('identifies the caller given %s', (_description, forwardedFor, expectedId) => {
    expect(getCallerId(forwardedFor)).toBe(expectedId);
  });
});

describe('deriveStatus', () => {
  const currentPeriodEnd = new Date('2027-03-01T00:00:00Z');
  const gracePeriodEnd = new Date('2027-03-17T00:00:00Z');

  it.each([
    ['active', '2027-02-28T23:59:59.999Z'],
    ['grace', '2027-03-01T00:00:00.000Z'],
    ['grace', '2027-03-16T23:59:59.999Z'],
    ['expired', '2027-03-17T00:00:00.000Z'],
  ])('returns %s at %s', (expectedStatus, now) => {
    expect(deriveStatus({ currentPeriodEnd, gracePeriodEnd }, new Date(now))).toBe(expectedStatus);
  });

  it('returns expired at currentPeriodEnd when there is no grace period', () => {
    const status = deriveStatus({ currentPeriodEnd, gracePeriodEnd: null }, currentPeriodEnd);

    expect(status).toBe('expired');
  });
});

describe('renderSignInMessage', () => {
  it("uses the app's light colors", () => {
    expect(COLORS.light).toMatchObject(MESSAGE_COLORS);
  });

  it('has no link or remote resource', () => {
    expect(renderSignInMessage('012345', 10).html).not.toMatch(/href=|src=|url\(/);
  });
});
