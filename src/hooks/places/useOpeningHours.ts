import { useQuery } from '@tanstack/react-query';

import { fetchOpeningDays } from '../../api/places';

export function useOpeningHours(placeId: string) {
  return useQuery({
    queryKey: ['openingHours', placeId],
    queryFn: ({ signal }) => fetchOpeningDays(placeId, signal),
    // The first day is labelled "Today", so a stored result would be wrong tomorrow.
    gcTime: 0,
    meta: { persist: false },
  });
}
