import { getInitial } from './initials';

it.each([
  ['sam', 'S'],
  ['🦊 Kit', '🦊'],
  ['👩🏽‍🚀 Mae', '👩🏽‍🚀'],
  ['👨‍👩‍👧 The Lees', '👨‍👩‍👧'],
  ['🇫🇷🇩🇪', '🇫🇷'],
  ['❤️ Jo', '❤️'],
  ['e\u0301lodie', 'E\u0301'],
  ['ليلى', 'ل'],
  ['किरण', 'कि'],
  ['"Ace"', 'A'],
  ['ßen', 'ß'],
  ['...', '?'],
])('returns the first whole grapheme of %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
