import { useQuery } from '@tanstack/react-query';

import { hasLocationPermission } from '../../services/location';
import { useSearchAreaStore, type SearchArea } from '../../stores/searchAreaStore';
import { useCurrentUser } from '../account/useCurrentUser';
import { useUpdateProfile } from '../account/useUpdateProfile';
import { readDeviceLocation } from './useDeviceLocation';

const LOCATION_STALE_TIME_MS = 10 * 60_000;

/** The chosen area, or else the device's location if it is permitted, or else the home city. */
export function useSearchArea() {
  const { homeCity, lat, lng } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const chosenArea = useSearchAreaStore((state) => state.area);
  const deviceQuery = useQuery({
    queryKey: ['deviceLocation'],
    queryFn: async () => ((await hasLocationPermission()) ? readDeviceLocation() : null),
    staleTime: LOCATION_STALE_TIME_MS,
    retry: false,
  });

  const deviceArea = deviceQuery.data && { ...deviceQuery.data, isUserLocation: true };
  const homeArea =
    lat === null || lng === null ? null : { lat, lng, cityName: homeCity, isUserLocation: true };
  const area: SearchArea | null = chosenArea ?? deviceArea ?? homeArea;

  const selectArea = (selectedArea: SearchArea) => {
    useSearchAreaStore.setState({ area: selectedArea });
    // Browsing another city must not move the home that weekly ideas are based on.
    if (homeArea) return;
    updateProfile.mutate({
      homeCity: selectedArea.cityName,
      lat: selectedArea.lat,
      lng: selectedArea.lng,
    });
  };

  return { area, isResolving: area === null && deviceQuery.isLoading, selectArea };
}
