import { getTrustedEntitlement } from '@/features/premium/trustedEntitlement';

const ACCOUNT = { userId: 'reader-1', email: 'reader@example.com' };
const CACHE = {
  status: 'active',
  plan: 'annual',
  currentPeriodEnd: null,
  userId: 'reader-1',
  checkedAt: '2025-03-01T00:00:00.000Z',
};

describe('getTrustedEntitlement', () => {
  it.each([
    ['just under 7 days old', 'active', '2025-03-07T23:59:59.999Z'],
    ['7 days old', 'expired', '2025-03-08T00:00:00.000Z'],
    ['from the future', 'expired', '2025-02-28T23:59:59.999Z'],
  ])('treats an active cache that is %s as %s', (_, expectedStatus, now) => {
    expect(
      getTrustedEntitlement({ account: ACCOUNT, cachedEntitlement: CACHE }, new Date(now)).status,
    ).toBe(expectedStatus);
  });

  it.each([
    ['no account', null],
    ['another account', { ...ACCOUNT, userId: 'reader-2' }],
  ])('ignores the cache for %s', (_, account) => {
    expect(
      getTrustedEntitlement({ account, cachedEntitlement: CACHE }, new Date(CACHE.checkedAt))
        .status,
    ).toBe('none');
  });

  it('does not report an old cache of a free reader as expired', () => {
    expect(
      getTrustedEntitlement({ account: ACCOUNT, cachedEntitlement: { ...CACHE, status: 'none' } })
        .status,
    ).toBe('none');
  });
});
