import { getRandomValues } from 'expo-crypto';

// Hermes has no global `crypto`, and uuid calls `crypto.getRandomValues`.
if (globalThis.crypto === undefined) {
  Object.defineProperty(globalThis, 'crypto', { configurable: true, value: { getRandomValues } });
}
