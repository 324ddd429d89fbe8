import { buildOpeningDay } from '../../testing/plans';
import { buildOpeningRows, formatReason, formatWebsite } from './placeText';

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

describe('buildOpeningRows', () => {
  it('groups equal days but keeps today apart', () => {
    const days = ['12', '13', '14', '15'].map((day) => buildOpeningDay({ date: `2027-07-${day}` }));

    expect(buildOpeningRows(days, 'UTC').map(({ label }) => label)).toEqual(['Today', 'Tue–Thu']);
  });

  it.each([
    [{}, /^Closed$/],
    [{ isAlwaysOpen: true }, /^Open 24 hours$/],
    [{ isUncertain: true }, /^Check with the place$/],
    [{ periods: [{ start: '2027-07-12T08:00Z', end: '2027-07-12T09:30Z' }] }, /^10:00.*– 11:30/],
  ])('words %j in the time zone of the place', (overrides, expected) => {
    const [row] = buildOpeningRows([buildOpeningDay(overrides)], 'Europe/Paris');

    expect(row?.hours).toMatch(expected);
  });
});

it('shortens a website to its host', () => {
  expect(formatWebsite('https://www.nori.example/menu?x=1')).toBe('nori.example');
});
