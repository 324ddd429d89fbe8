import type { FreeTime } from '../api/account';
import { formatDate, formatTime } from './dates';

export const MINUTES_PER_DAY = 24 * 60;

/** Day indexes as the API counts them: 0 is Monday. */
export const DAYS = [0, 1, 2, 3, 4, 5, 6];

export const PERIODS = [
  { name: 'morning', start: '09:00', end: '12:00' },
  { name: 'afternoon', start: '12:00', end: '18:00' },
  { name: 'evening', start: '18:00', end: '23:00' },
] as const;

export function isSameFreeTime(first: FreeTime, second: FreeTime): boolean {
  return first.day === second.day && first.start === second.start && first.end === second.end;
}

export function isPeriod({ start, end }: FreeTime): boolean {
  return PERIODS.some((period) => period.start === start && period.end === end);
}

export function removeFreeTime(freeTimes: FreeTime[], freeTime: FreeTime): FreeTime[] {
  return freeTimes.filter((item) => !isSameFreeTime(item, freeTime));
}

/** Returns `freeTimes` with `freeTime` included once, ordered by day and start. */
export function addFreeTime(freeTimes: FreeTime[], freeTime: FreeTime): FreeTime[] {
  return [...removeFreeTime(freeTimes, freeTime), freeTime].sort(
    (first, second) => first.day - second.day || first.start.localeCompare(second.start),
  );
}

/** Converts `minutes` after midnight to HH:mm, wrapping into the next day. */
export function convertToClockTime(minutes: number): string {
  return new Date((minutes % MINUTES_PER_DAY) * 60_000).toISOString().slice(11, 16);
}

/** Formats an HH:mm `clockTime` in the device's locale. */
export function formatClockTime(clockTime: string): string {
  return formatTime(`2024-01-01T${clockTime}:00Z`, 'UTC');
}

export function formatClockHour(clockTime: string): string {
  return formatDate(`2024-01-01T${clockTime}:00Z`, { hour: 'numeric', timeZone: 'UTC' });
}

export function formatWeekday(day: number, weekday: 'long' | 'short'): string {
  // 1 January 2024 is a Monday.
  return formatDate(Date.UTC(2024, 0, 1 + day), { weekday, timeZone: 'UTC' });
}
