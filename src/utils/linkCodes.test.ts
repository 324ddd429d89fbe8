import { parseLinkCode } from './linkCodes';

it.each([
  'k7qm2xwd',
  ' K7QM 2XWD ',
  'K7QM-2XWD',
  'https://emcee.test/p/K7QM2XWD',
  'https://emcee.test/join/K7QM2XWD?from=sms',
  'Join “Friday crew” on Emcee: https://emcee.test/join/K7QM2XWD',
])('reads the code in %j', (text) => {
  expect(parseLinkCode(text)).toBe('K7QM2XWD');
});

it.each(['', 'K7QM', 'K7QM2XWD9', '../../me'])('finds no code in %j', (text) => {
  expect(parseLinkCode(text)).toBeNull();
});
