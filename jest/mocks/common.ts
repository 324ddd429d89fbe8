export function createPermissionMock() {
  return jest.fn(async () => ({
    status: 'granted',
    granted: true,
    canAskAgain: true,
    expires: 'never',
  }));
}

export function createListenerMock() {
  return jest.fn(() => ({ remove: jest.fn() }));
}
