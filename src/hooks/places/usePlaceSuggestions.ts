import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchPlaceSuggestions, type Coordinates, type PlaceFilter } from '../../api/places';
import { useCurrentUser } from '../account/useCurrentUser';

export function usePlaceSuggestions(origin: Coordinates | null, filter: PlaceFilter = {}) {
  const { interests, freeTimes } = useCurrentUser();
  return useQuery({
    // The server computes the reasons from the profile, so a change to it needs a new result.
    queryKey: ['places', origin?.lat, origin?.lng, filter, interests, freeTimes],
    queryFn: origin ? ({ signal }) => fetchPlaceSuggestions(origin, filter, signal) : skipToken,
    meta: { persist: !filter.query && !filter.category },
  });
}
