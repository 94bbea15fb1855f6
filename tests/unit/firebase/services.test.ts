import { createFirebaseServices, readFirebaseSettings } from '@/api/firebase/services';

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

describe('readFirebaseSettings', () => {
  beforeEach(() => {
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'api-key';
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-project';
  });

  it('derives functionsUrl from the project id', () => {
    expect(readFirebaseSettings()).toEqual({
      apiKey: 'api-key',
      projectId: 'demo-project',
      functionsUrl: 'https://us-central1-demo-project.cloudfunctions.net',
    });
  });

  it('returns null when a variable is missing', () => {
    delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;

    expect(readFirebaseSettings()).toBeNull();
  });

  it('returns null when a variable is blank', () => {
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = ' ';

    expect(readFirebaseSettings()).toBeNull();
  });
});
