import { readFirebaseSettings } from '@/api/firebase/settings';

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
