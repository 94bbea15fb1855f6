import { Image } from 'expo-image';

import { coverCache } from '@/device/coverCache';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(async () => true), clearDiskCache: jest.fn(async () => true) },
}));

beforeEach(() => jest.clearAllMocks());

it('clears the memory and disk caches', async () => {
  await coverCache.clear();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it('rejects when expo-image reports a failure', async () => {
  jest.mocked(Image.clearDiskCache).mockResolvedValueOnce(false);

  await expect(coverCache.clear()).rejects.toThrow('isDiskCleared=false');
});
