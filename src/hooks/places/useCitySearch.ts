import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { searchCities, type City } from '../../api/places';
import { useDebouncedValue } from '../useDebouncedValue';

const MIN_QUERY_LENGTH = 2;

function buildCityQuery(text: string) {
  return queryOptions({
    queryKey: ['cities', text],
    queryFn: ({ signal }) => searchCities(text, signal),
    staleTime: Infinity,
    meta: { persist: false },
  });
}

export function useCitySearch(input: string) {
  const queryClient = useQueryClient();
  const text = input.trim();
  const debouncedText = useDebouncedValue(text);
  const query = useQuery({
    ...buildCityQuery(debouncedText),
    enabled: debouncedText.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
  const isActive = text.length >= MIN_QUERY_LENGTH;

  /** Resolves with the best match, or with null if there is none or its name is ambiguous. */
  const resolveCity = async (): Promise<City | null> => {
    if (!isActive) return null;
    // `query` reports the same failure to the user.
    const cities = await queryClient.fetchQuery(buildCityQuery(text)).catch(() => []);
    const [first, second] = cities;
    return first && first.name !== second?.name ? first : null;
  };

  return { query, isActive, resolveCity };
}
