import { createUuid } from '@/device/uuid';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3f0c1a52-8b7e-4d19-9a64-2c5e7b0d41f8' }));

it('returns the UUID from expo-crypto', () => {
  expect(createUuid()).toBe('3f0c1a52-8b7e-4d19-9a64-2c5e7b0d41f8');
});
