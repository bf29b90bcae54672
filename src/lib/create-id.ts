import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto.getRandomValues`, so uuid gets its random bytes from expo-crypto. */
export function createId(): string {
  return v4({ random: getRandomBytes(16) });
}
