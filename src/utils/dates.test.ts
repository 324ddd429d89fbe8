import { formatDay, formatDuration, formatListTimestamp, formatTime } from './dates';

const NOW = new Date(2027, 0, 10, 0, 30);

it.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 11, 23, 0), 'Tomorrow'],
  [new Date(2027, 0, 5), 'Tuesday'],
  [new Date(2027, 0, 3), 'Jan 3'],
  [new Date(2026, 11, 25), 'Dec 25, 2026'],
])('names the calendar day of %s', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

it('shows a timestamp ahead of the device clock as "now"', () => {
  expect(formatListTimestamp(new Date(2027, 0, 10, 0, 35), NOW)).toBe('now');
});

it('formats a time in the given time zone', () => {
  expect(formatTime('2027-01-10T03:30:00Z', 'Asia/Kolkata')).toMatch(/^9:00\sAM$/);
});

it('pads the seconds of a duration', () => {
  expect(formatDuration(65.9)).toBe('1:05');
});
