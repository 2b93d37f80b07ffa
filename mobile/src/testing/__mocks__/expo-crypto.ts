import { randomBytes, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const getRandomBytes = (length) => new Uint8Array(randomBytes(length));
export const getRandomValues = randomFillSync;
