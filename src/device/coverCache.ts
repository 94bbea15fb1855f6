import { Image } from 'expo-image';

import type { CoverCache } from '@/services/system';

async function clearCovers(): Promise<void> {
  const [isMemoryCleared, isDiskCleared] = await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
  if (!isMemoryCleared || !isDiskCleared) {
    throw new Error(
      `Clearing the image cache failed: isMemoryCleared=${isMemoryCleared}, isDiskCleared=${isDiskCleared}`,
    );
  }
}

export const coverCache: CoverCache = { clear: clearCovers };
