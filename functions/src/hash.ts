import { createHmac } from 'node:crypto';

import { HASH_KEY } from './parameters';

/** The hash is keyed because codes and IP addresses are few enough to enumerate. */
export function computeHash(...values: string[]): string {
  return createHmac('sha256', HASH_KEY.value()).update(JSON.stringify(values)).digest('hex');
}
