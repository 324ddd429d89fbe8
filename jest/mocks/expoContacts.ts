import { createPermissionMock } from './common';

export const ContactField = {
  FULL_NAME: 'fullName',
  GIVEN_NAME: 'givenName',
  FAMILY_NAME: 'familyName',
  EMAILS: 'emails',
  PHONES: 'phones',
};
export const Contact = {
  getAllDetails: jest.fn(async () => []),
  presentPicker: jest.fn(async () => null),
};
export const getPermissionsAsync = createPermissionMock();
export const requestPermissionsAsync = createPermissionMock();
