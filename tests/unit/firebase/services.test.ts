import { createFirebaseServices } from '@/api/firebase/services';

import { getEmulatorSettings, LOOPBACK_HOST } from '../../../dev/firebase/addresses';

// No test in this file needs the SDK, so evaluating it is a failure.
jest.mock('firebase/app', () => {
  throw new Error('firebase/app was evaluated');
});
jest.mock('firebase/auth', () => {
  throw new Error('firebase/auth was evaluated');
});

describe('the release BillingService', () => {
  const { billing } = createFirebaseServices({
    settings: getEmulatorSettings(LOOPBACK_HOST),
    createPersistence: jest.fn(),
  });

  it('rejects getPlans with store-unavailable, without loading Firebase', async () => {
    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'store-unavailable' });
  });

  it('rejects purchase with store-unavailable, without loading Firebase', async () => {
    await expect(billing.purchase('annual')).rejects.toMatchObject({ code: 'store-unavailable' });
  });
});

describe('without settings', () => {
  const { authentication, billing } = createFirebaseServices({
    settings: null,
    createPersistence: jest.fn(),
  });

  it.each(Object.entries(authentication))(
    'rejects %s with not-configured',
    async (_name, method) => {
      await expect(method('reader@example.com', '123456')).rejects.toMatchObject({
        code: 'not-configured',
      });
    },
  );

  it('rejects restore with store-unavailable', async () => {
    await expect(billing.restore()).rejects.toMatchObject({ code: 'store-unavailable' });
  });
});
