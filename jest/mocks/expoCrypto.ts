import { webcrypto } from 'node:crypto';

export const randomUUID = jest.fn(() => webcrypto.randomUUID());
export const getRandomValues = jest.fn((array: Uint8Array) => webcrypto.getRandomValues(array));
