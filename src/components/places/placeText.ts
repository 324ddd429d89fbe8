import { getLocales } from 'expo-localization';

import type { Place, PlaceReason } from '../../api/places';
import { i18n } from '../../i18n';
import { formatDate, getLocale } from '../../utils/dates';
import { addDays, convertToWallTime } from '../../utils/wallTime';

const METERS_PER_MILE = 1609.344;
const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const REFERENCE_MONDAY = '2024-01-01';

export function formatDistance(meters: number): string {
  const formatNumber = (value: number) =>
    new Intl.NumberFormat(getLocale(), { maximumFractionDigits: value < 10 ? 1 : 0 }).format(value);
  const { measurementSystem } = getLocales()[0];
  if (measurementSystem === 'us' || measurementSystem === 'uk') {
    const miles = Math.max(0.1, meters / METERS_PER_MILE);
    return i18n.t('plans:distance.miles', { value: formatNumber(miles) });
  }
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  return roundedMeters < 1000
    ? i18n.t('plans:distance.meters', { value: formatNumber(roundedMeters) })
    : i18n.t('plans:distance.kilometers', { value: formatNumber(meters / 1000) });
}

/** Example: "Ramen · 450 m". */
export function formatPlaceSummary(place: Place, distanceMeters?: number): string {
  const kind = place.specialty ?? i18n.t(`plans:categories.${place.category}.one`);
  return distanceMeters === undefined ? kind : `${kind} · ${formatDistance(distanceMeters)}`;
}

/** Words the server's reason, claiming only the parts that it holds. */
export function formatReason({ interest, freeAt, isOpen }: PlaceReason, timeZone: string): string {
  const liking = interest && i18n.t(`plans:reasons.interests.${interest}`);
  if (!freeAt) {
    return liking ? i18n.t('plans:reasons.interest', { liking }) : i18n.t('plans:reasons.nearby');
  }
  const when = formatPartOfWeek(freeAt, timeZone);
  if (!liking) return i18n.t(isOpen ? 'plans:reasons.open' : 'plans:reasons.free', { when });
  const key = isOpen ? 'plans:reasons.interestAndOpen' : 'plans:reasons.interestAndFree';
  return i18n.t(key, { liking, when });
}

function formatPartOfWeek(instant: string, timeZone: string): string {
  const hour = Number(convertToWallTime(instant, timeZone).time.slice(0, 2));
  const weekday = formatDate(instant, { weekday: 'long', timeZone });
  return i18n.t(`plans:reasons.${getPartOfDay(hour)}`, { weekday });
}

function getPartOfDay(hour: number) {
  if (hour < 12) return 'morning';
  if (hour < 17) return 'afternoon';
  return hour < 22 ? 'evening' : 'night';
}

/** Spells out OpenStreetMap's syntax, one rule a line: "Tue–Sun 12:00–14:30, 19:30–23:00". */
export function formatOpeningHours(expression: string): string {
  const formatWeekday = (code: string) =>
    formatDate(addDays(REFERENCE_MONDAY, WEEKDAY_CODES.indexOf(code)), {
      weekday: 'short',
      timeZone: 'UTC',
    });
  return expression
    .replace(/\s*;\s*/g, '\n')
    .replace(/\s*,\s*/g, ', ')
    .replaceAll('-', '–')
    .replace(/\b(Mo|Tu|We|Th|Fr|Sa|Su)\b/g, formatWeekday)
    .replace(/\bPH\b/g, i18n.t('plans:places.publicHolidays'))
    .replace(/\boff\b/g, i18n.t('plans:places.closed'))
    .trim();
}

/** Example: "nori.example" for "https://www.nori.example/menu". */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*/, '');
}
