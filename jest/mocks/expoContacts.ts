import { createPermissionMock } from './common';

export const { ContactField } = jest.requireActual('expo-contacts/src/types/Contact.props');
export const Contact = {
  getAllDetails: jest.fn(async () => []),
  presentPicker: jest.fn(async () => null),
};
export const getPermissionsAsync = createPermissionMock();
export const requestPermissionsAsync = createPermissionMock();
