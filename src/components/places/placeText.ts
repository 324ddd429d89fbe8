import { getLocales } from 'expo-localization';

import type { OpeningDay, Place, PlaceReason } from '../../api/places';
import { i18n } from '../../i18n';
import { formatDate, formatTime, getLocale } from '../../utils/dates';
import { convertToWallTime } from '../../utils/wallTime';

const METERS_PER_MILE = 1609.344;

function formatDistance(meters: number): string {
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
  const interestText = interest && i18n.t(`plans:reasons.interests.${interest}`);
  if (!freeAt) {
    return interestText
      ? i18n.t('plans:reasons.interest', { interestText })
      : i18n.t('plans:reasons.nearby');
  }
  const when = formatPartOfWeek(freeAt, timeZone);
  if (!interestText) return i18n.t(isOpen ? 'plans:reasons.open' : 'plans:reasons.free', { when });
  const key = isOpen ? 'plans:reasons.interestAndOpen' : 'plans:reasons.interestAndFree';
  return i18n.t(key, { interestText, when });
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

interface OpeningRow {
  label: string;
  hours: string;
}

/** Returns a row for today, then one for each run of days with equal hours, such as "Tue–Fri". */
export function buildOpeningRows(days: OpeningDay[], timeZone: string): OpeningRow[] {
  const rows: OpeningRow[] = [];
  let runStartLabel = '';
  days.forEach((day, index) => {
    const hours = formatOpeningDay(day, timeZone);
    const weekday = formatDate(day.date, { weekday: 'short', timeZone: 'UTC' });
    const previousRow = rows[rows.length - 1];
    if (index > 1 && previousRow?.hours === hours) {
      previousRow.label = `${runStartLabel}–${weekday}`;
    } else {
      runStartLabel = index === 0 ? i18n.t('common:dates.today') : weekday;
      rows.push({ label: runStartLabel, hours });
    }
  });
  return rows;
}

function formatOpeningDay(day: OpeningDay, timeZone: string): string {
  if (day.isAlwaysOpen) return i18n.t('plans:places.alwaysOpen');
  const lines = day.periods.map(
    ({ start, end }) => `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`,
  );
  if (day.isUncertain) lines.push(i18n.t('plans:places.hoursUncertain'));
  return lines.join('\n') || i18n.t('plans:places.closed');
}

/** Example: "nori.example" for "https://www.nori.example/menu". */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*/, '');
}
