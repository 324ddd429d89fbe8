import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '../i18n';

type DateInput = Date | string | number;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const formatters = new Map<string, Intl.DateTimeFormat>();

export function getLocale(): string {
  return getLocales()[0].languageTag;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Formats `date` in the device's locale. Formatters are cached because lists need many. */
export function formatDate(date: DateInput, options: Intl.DateTimeFormatOptions): string {
  // A formatter keeps the time zone that the device had when it was created.
  const cacheKey = JSON.stringify([options, new Date().getTimezoneOffset()]);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(getLocale(), options);
  formatters.set(cacheKey, formatter);
  return formatter.format(new Date(date));
}

/** Counts local calendar days from `start` to `end`, negative if `end` is earlier. */
function countCalendarDays(start: DateInput, end: DateInput): number {
  const getMidnight = (date: DateInput) => new Date(date).setHours(0, 0, 0, 0);
  return Math.round((getMidnight(end) - getMidnight(start)) / DAY_MS);
}

/** Example: "05" for 5. */
export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Example: "18:04". */
export function formatTime(date: DateInput, timeZone?: string): string {
  return formatDate(date, { timeStyle: 'short', timeZone });
}

/** Example: "Fri 15 Jan, 19:30". */
export function formatDateTime(date: DateInput, timeZone?: string): string {
  return formatDate(date, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
}

/** Examples: "3 Jan", or "3 Jan 2026" outside the year of `now`. */
export function formatShortDate(date: DateInput, now: DateInput = Date.now()): string {
  const isSameYear = new Date(date).getFullYear() === new Date(now).getFullYear();
  return formatDate(date, {
    day: 'numeric',
    month: 'short',
    year: isSameYear ? undefined : 'numeric',
  });
}

/** Examples: "Today", "Yesterday", "Tomorrow", "Tuesday", "3 Jan". */
export function formatDay(date: DateInput, now: DateInput = Date.now()): string {
  const dayOffset = countCalendarDays(now, date);
  if (dayOffset === 0) return i18n.t('dates.today');
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  if (dayOffset === 1) return i18n.t('dates.tomorrow');
  if (Math.abs(dayOffset) < 7) return formatDate(date, { weekday: 'long' });
  return formatShortDate(date, now);
}

/** Examples: "now", "14:02", "Tue", "3 Jan". */
export function formatListTimestamp(date: DateInput, now: DateInput = Date.now()): string {
  if (new Date(now).getTime() - new Date(date).getTime() < MINUTE_MS) return i18n.t('dates.now');
  const elapsedDays = countCalendarDays(date, now);
  if (elapsedDays === 0) return formatTime(date);
  if (elapsedDays < 7) return formatDate(date, { weekday: 'short' });
  return formatShortDate(date, now);
}

/** Example: "1:05" for 65 seconds. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${padNumber(wholeSeconds % 60)}`;
}
