import { i18n } from '.';

it('isolates a right-to-left name in a sentence', () => {
  expect(i18n.t('games:podium.wins', { name: 'نور' })).toBe('\u2068نور\u2069 wins!');
});

it('leaves any other name unchanged', () => {
  expect(i18n.t('games:podium.wins', { name: '<Sam & Bo>' })).toBe('<Sam & Bo> wins!');
});
