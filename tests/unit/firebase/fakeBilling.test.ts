import { createFakeBillingService } from '../../../dev/fakes/billing';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 31, 12) });
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  ['monthly', new Date(2027, 1, 28, 12)],
  ['quarterly', new Date(2027, 3, 30, 12)],
  ['annual', new Date(2028, 0, 31, 12)],
] as const)('activates the %s plan for one period', async (plan, periodEnd) => {
  const billing = createFakeBillingService({ getOutcome: () => 'succeed' });

  await billing.purchase(plan);

  expect(await billing.restore()).toEqual({
    status: 'active',
    plan,
    currentPeriodEnd: periodEnd.toISOString(),
  });
});

it.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['store-unavailable', 'store-unavailable'],
] as const)('grants nothing when the outcome is %s', async (outcome, code) => {
  const billing = createFakeBillingService({ getOutcome: () => outcome });

  await expect(billing.purchase('annual')).rejects.toMatchObject({ code });

  expect(await billing.getEntitlement()).toMatchObject({ status: 'none' });
});

it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'] as const)(
  'rejects %s with unreachable after timeoutMs',
  async (methodName) => {
    const billing = createFakeBillingService({ getOutcome: () => 'timeout', timeoutMs: 500 });
    const request = billing[methodName]('annual');

    jest.advanceTimersByTime(500);

    await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  },
);
