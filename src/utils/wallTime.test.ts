import { addDays, convertToInstant, convertToWallTime } from './wallTime';

describe('convertToInstant', () => {
  it.each([
    ['in winter', '2027-03-13', '19:00', 'America/New_York', '2027-03-14T00:00:00.000Z'],
    [
      'after the clocks change',
      '2027-03-14',
      '19:00',
      'America/New_York',
      '2027-03-14T23:00:00.000Z',
    ],
    ['that is skipped', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
    ['that is repeated', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
    ['with a half-hour offset', '2027-03-07', '09:00', 'Asia/Kolkata', '2027-03-07T03:30:00.000Z'],
  ])('converts a time %s', (_, date, time, timeZone, expected) => {
    expect(convertToInstant({ date, time }, timeZone).toISOString()).toBe(expected);
  });
});

it('writes midnight as 00:00 on the new date', () => {
  expect(convertToWallTime('2027-05-11T22:00:00Z', 'Europe/Paris')).toEqual({
    date: '2027-05-12',
    time: '00:00',
  });
});

it('adds days across the end of a month', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
