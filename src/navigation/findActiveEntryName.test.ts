import { findActiveEntryName } from './findActiveEntryName';

it.each([
  [['Chats', 'Thread'], 'Chats'],
  [['Chats', 'Friends', 'BlockedUsers'], 'Friends'],
  [['Chats', 'EditCity'], 'Account'],
])('maps the stack %j to %s', (stackRouteNames, expectedName) => {
  expect(findActiveEntryName(stackRouteNames)).toBe(expectedName);
});
