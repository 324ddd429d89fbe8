export const isSupported = jest.fn(() => true);
export const create = jest.fn(async () => null);
export const get = jest.fn(async () => null);
