// Replaces expo-crypto with Node's implementation.
import { createHash } from 'node:crypto';

export { randomFillSync as getRandomValues, randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const CryptoEncoding = { BASE64: 'base64' };

export async function digestStringAsync(algorithm, text, { encoding = 'hex' } = {}) {
  return createHash(algorithm).update(text).digest(encoding);
}
