import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { useDebouncedValue } from '../useDebouncedValue';

/** Searches for `typedText` once typing pauses. `searchText` is the text last searched for. */
export function useMessageSearch(typedText: string, chatId?: string) {
  const searchText = useDebouncedValue(typedText.trim());
  const query = useInfiniteQuery({
    queryKey: ['messageSearch', searchText, chatId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/api/v1/messages/search', { query: { text: searchText, chatId, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.hits),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
    // A kept result would show a message that has been deleted since.
    gcTime: 0,
    meta: { persist: false },
  });
  return { query, searchText };
}
