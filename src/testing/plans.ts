import type { OpeningDay, Place, Show } from '../api/places';
import type { Plan } from '../api/plans';
import type { WeeklyIdea } from '../api/weeklyIdeas';

export const SAM = { id: 'user-sam', displayName: 'Sam', avatarUrl: null };
export const NOOR = { id: 'user-noor', displayName: 'Noor', avatarUrl: null };
export const FUTURE_START = '2099-03-13T18:30:00+00:00';

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'place-1',
    name: 'Nori',
    category: 'restaurant',
    specialty: 'Ramen',
    address: '12 Rue des Tables',
    lat: 45.76,
    lng: 4.83,
    website: 'https://www.nori.example/menu',
    phone: '04 65 71 00 12',
    timeZone: 'Europe/Paris',
    ...overrides,
  };
}

export function buildOpeningDay(overrides: Partial<OpeningDay> = {}): OpeningDay {
  return { date: '2027-07-12', periods: [], isAlwaysOpen: false, isUncertain: false, ...overrides };
}

export function buildShow(overrides: Partial<Show> = {}): Show {
  return {
    id: 'show-1',
    title: 'Night Ferry',
    venue: 'Le Caveau',
    city: 'Lyon',
    startsAt: FUTURE_START,
    isAllDay: false,
    timeZone: 'Europe/Paris',
    url: null,
    ...overrides,
  };
}

/** A plan that Noor hosts and that Sam, the default test user, has not answered. */
export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  const { id: placeId, name, category, address, lat, lng, website, phone, timeZone } = buildPlace();
  return {
    id: 'plan-1',
    title: 'Ramen night',
    occasion: 'none',
    state: 'invited',
    creatorId: NOOR.id,
    inviteText: '',
    startsAt: FUTURE_START,
    timeZone,
    placeId,
    showId: null,
    isShowCancelled: false,
    placeName: name,
    category,
    address,
    lat,
    lng,
    website,
    phone,
    checklist: [],
    responses: [
      { user: NOOR, answer: 'yes' },
      { user: SAM, answer: null },
    ],
    myAnswer: null,
    chatId: null,
    ...overrides,
  };
}

export function buildWeeklyIdea(overrides: Partial<WeeklyIdea> = {}): WeeklyIdea {
  return {
    id: 'idea-1',
    weekStart: '2099-03-08',
    friend: NOOR,
    place: buildPlace(),
    reason: { interest: null, freeAt: FUTURE_START, isOpen: false },
    suggestedAt: FUTURE_START,
    myAnswer: null,
    isMatch: false,
    planId: null,
    ...overrides,
  };
}
