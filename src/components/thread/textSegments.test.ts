import fc from 'fast-check';

import { isEmojiOnly, splitTextSegments } from './textSegments';

const getUrls = (text: string) =>
  splitTextSegments(text, []).flatMap((segment) => (segment.type === 'link' ? [segment.url] : []));
const getMentions = (text: string, names: string[]) =>
  splitTextSegments(text, names).flatMap(({ type, text }) => (type === 'mention' ? [text] : []));

it.each([
  ['See https://nori.example/menu?day=5.', 'https://nori.example/menu?day=5'],
  ['(https://nori.example)', 'https://nori.example'],
  ['https://wiki.example/Go_(game)!', 'https://wiki.example/Go_(game)'],
  ['www.nori.example, maybe', 'https://www.nori.example'],
  ['Write to sam.lee+x@mail.example.', 'mailto:sam.lee+x@mail.example'],
])('links the address in %s', (text, expectedUrl) => {
  expect(getUrls(text)).toEqual([expectedUrl]);
});

it.each(['javascript:alert(1)', 'file:///notes.txt', 'emcee://account', 'See you at 7.30pm'])(
  'does not link %s',
  (text) => {
    expect(getUrls(text)).toEqual([]);
  },
);

it('prefers the longest name of a mention', () => {
  expect(getMentions('@Sam Lee and @sam', ['Sam', 'Sam Lee'])).toEqual(['@Sam Lee', '@sam']);
});

it('does not take the start of a longer word for a mention', () => {
  expect(getMentions('@Samé', ['Sam'])).toEqual([]);
});

it('loses and adds no character, whatever the text and names', () => {
  const partArbitrary = fc.oneof(fc.string(), fc.constantFrom('@', 'https://', 'www.', ')', '.'));
  const property = fc.property(fc.array(partArbitrary), (parts) => {
    const segments = splitTextSegments(parts.join(''), parts.filter(Boolean));
    expect(segments.map(({ text }) => text).join('')).toBe(parts.join(''));
  });

  fc.assert(property, { seed: 1 });
});

it.each([
  ['👍🏽', true],
  ['👨‍👩‍👧‍👦❤️🇫🇷', true],
  ['🎉🎉🎉🎉', false],
  ['ok 👍', false],
  ['123', false],
])('tells whether %s is only a few emoji', (text, expected) => {
  expect(isEmojiOnly(text)).toBe(expected);
});
