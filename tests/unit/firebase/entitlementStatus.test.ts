import { deriveStatus } from '../../../functions/src/entitlementStatus';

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
