import { randomUUID } from 'expo-crypto';

/** Hermes has no `crypto` global. */
export function createUuid(): string {
  return randomUUID();
}
