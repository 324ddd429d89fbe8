import type { Place, PlaceCategory, Show } from '../../api/places';
import type { Plan } from '../../api/plans';
import { addDays, convertToInstant, convertToWallTime, type WallTime } from '../../utils/wallTime';

export const MAX_TITLE_LENGTH = 80;
export const MAX_PLACE_TEXT_LENGTH = 200;
export const MAX_INVITE_TEXT_LENGTH = 1000;
export const MAX_CHECKLIST_TEXT_LENGTH = 120;
export const MAX_CHECKLIST_ITEM_COUNT = 50;

const DEFAULT_TIME = '19:00';
const ALL_DAY_SHOW_TIME = '14:00';
const MIN_DEFAULT_NOTICE_MS = 3_600_000;

/** Where a plan happens: a stored place, a show, or text that the user typed. */
export interface Venue {
  placeId: string | null;
  showId: string | null;
  name: string;
  address: string | null;
  category: PlaceCategory | null;
  timeZone: string;
}

export interface PlanFormValues {
  title: string;
  venue: Venue | null;
  start: WallTime;
}

export interface PlanFormErrors {
  venue?: 'venueRequired';
  start?: 'startInPast';
}

export function isTypedVenue({ placeId, showId }: Venue): boolean {
  return placeId === null && showId === null;
}

export function convertPlaceToVenue({ id, name, address, category, timeZone }: Place): Venue {
  return { placeId: id, showId: null, name, address, category, timeZone };
}

export function convertShowToVenue({ id, title, venue, city, timeZone }: Show): Venue {
  const address = venue ?? city;
  return { placeId: null, showId: id, name: title, address, category: null, timeZone };
}

export function convertPlanToFormValues(plan: Plan): PlanFormValues {
  const { placeId, showId, address, category, timeZone } = plan;
  return {
    // A title that only repeats the place follows the place when that changes.
    title: plan.title === plan.placeName ? '' : plan.title,
    venue: { placeId, showId, name: plan.placeName, address, category, timeZone },
    start: convertToWallTime(plan.startsAt, timeZone),
  };
}

/** Returns `suggestedStart` if it is still ahead, or else the next evening. */
export function getInitialStart(timeZone: string, suggestedStart?: string, now = Date.now()) {
  if (suggestedStart && Date.parse(suggestedStart) > now) {
    return convertToWallTime(suggestedStart, timeZone);
  }
  const tonight = { date: convertToWallTime(now, timeZone).date, time: DEFAULT_TIME };
  const hasEnoughNotice =
    convertToInstant(tonight, timeZone).getTime() - now >= MIN_DEFAULT_NOTICE_MS;
  return hasEnoughNotice ? tonight : { date: addDays(tonight.date, 1), time: DEFAULT_TIME };
}

export function getShowStart({ startsAt, timeZone, isAllDay }: Show): WallTime {
  const start = convertToWallTime(startsAt, timeZone);
  return isAllDay ? { date: start.date, time: ALL_DAY_SHOW_TIME } : start;
}

/** Returns the request fields that a new plan and an edit share. */
export function buildPlanFields(values: PlanFormValues, venue: Venue) {
  const { placeId, showId, name, address, timeZone } = venue;
  return {
    title: values.title.trim(),
    startsAt: convertToInstant(values.start, timeZone).toISOString(),
    venue: isTypedVenue(venue) ? { name, address, timeZone } : { placeId, showId },
  };
}

export type PlanFields = ReturnType<typeof buildPlanFields>;
