import { randomUUID } from 'expo-crypto';

/** Creates the idempotency key of one write. */
export function createClientId(): string {
  return randomUUID();
}
