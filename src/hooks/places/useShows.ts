import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchShows, type Coordinates } from '../../api/places';

export function useShows(origin: Coordinates) {
  return useInfiniteQuery({
    queryKey: ['shows', origin.lat, origin.lng],
    queryFn: ({ pageParam }) => fetchShows(origin, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.shows),
  });
}
