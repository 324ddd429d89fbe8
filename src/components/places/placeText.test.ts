import { formatOpeningHours, formatReason, formatWebsite } from './placeText';

const FRIDAY_EVENING = '2027-03-12T18:30:00Z';

describe('formatReason', () => {
  it.each([
    [
      'games',
      FRIDAY_EVENING,
      true,
      'You like games, and it’s open during your free Friday evening.',
    ],
    ['games', FRIDAY_EVENING, false, 'You like games and you’re free on Friday evening.'],
    ['games', null, false, 'You like games.'],
    [null, FRIDAY_EVENING, true, 'It’s open during your free Friday evening.'],
    [null, null, false, 'One of the closest of its kind.'],
  ] as const)('claims only what it is given: %s, %s, %s', (interest, freeAt, isOpen, expected) => {
    expect(formatReason({ interest, freeAt, isOpen }, 'Europe/Paris')).toBe(expected);
  });

  it('names the day in the time zone of the place', () => {
    const reason = { interest: null, freeAt: '2027-03-12T23:30:00Z', isOpen: false };

    expect(formatReason(reason, 'Asia/Tokyo')).toBe('You’re free on Saturday morning.');
  });
});

it('spells out opening hours', () => {
  expect(formatOpeningHours('Tu-Su 12:00-14:30,19:30-23:00; PH off')).toBe(
    'Tue–Sun 12:00–14:30, 19:30–23:00\nPublic holidays closed',
  );
});

it('shortens a website to its host', () => {
  expect(formatWebsite('https://www.nori.example/menu?x=1')).toBe('nori.example');
});
