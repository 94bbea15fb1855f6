import { z } from 'zod';
import type { StoreApi } from 'zustand';

export const BOOK_BARCODE = '9780141439518';
export const UNKNOWN_BOOK_BARCODE = '9780804429573';
export const GROCERY_BARCODE = '5000112637922';

/** The simulated state of the phone and its surroundings, which every fake reads. */
export const conditionsSchema = z.object({
  network: z.enum(['online', 'offline']).default('online'),
  catalogue: z
    .enum(['stand-in', 'timeout', 'unavailable', 'slow-full-text', 'live'])
    .default('stand-in'),
  cameraPermission: z.enum(['granted', 'denied']).default('granted'),
  camera: z.enum(['available', 'missing', 'in-use', 'render-error']).default('available'),
  barcode: z
    .enum([BOOK_BARCODE, UNKNOWN_BOOK_BARCODE, GROCERY_BARCODE, 'none'])
    .default(BOOK_BARCODE),
  page: z.enum(['withHeader', 'withoutHeader', 'blank']).default('withHeader'),
  notificationPermission: z.enum(['granted', 'denied']).default('granted'),
  billing: z.enum(['succeed', 'cancel', 'fail', 'timeout', 'store-unavailable']).default('succeed'),
  sharing: z.enum(['shared', 'dismissed', 'rejected']).default('shared'),
  storage: z.enum(['available', 'full', 'unreadable']).default('available'),
  keyboard: z.enum(['hardware', 'on-screen']).default('hardware'),
});

export type Conditions = z.infer<typeof conditionsSchema>;
export type ConditionsStore = StoreApi<Conditions>;
