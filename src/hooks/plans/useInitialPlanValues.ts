import { useQuery } from '@tanstack/react-query';

import { fetchPlace, fetchShow } from '../../api/places';
import { getDeviceTimeZone } from '../../utils/dates';
import {
  convertPlaceToVenue,
  convertShowToVenue,
  getInitialStart,
  getShowStart,
  type PlanFormValues,
} from './planForm';

export interface PlanPrefill {
  placeId?: string;
  showId?: string;
  title?: string;
  /** An ISO 8601 instant. */
  startsAt?: string;
}

async function loadInitialValues(prefill: PlanPrefill): Promise<PlanFormValues> {
  const { placeId, showId, startsAt, title = '' } = prefill;
  if (showId) {
    const show = await fetchShow(showId);
    return { title, venue: convertShowToVenue(show), start: getShowStart(show) };
  }
  const venue = placeId ? convertPlaceToVenue(await fetchPlace(placeId)) : null;
  return { title, venue, start: getInitialStart(venue?.timeZone ?? getDeviceTimeZone(), startsAt) };
}

export function useInitialPlanValues(prefill: PlanPrefill) {
  return useQuery({
    queryKey: ['planPrefill', prefill],
    queryFn: () => loadInitialValues(prefill),
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}
