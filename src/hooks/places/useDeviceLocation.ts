import { useMutation } from '@tanstack/react-query';

import { fetchNearestCity, type Coordinates } from '../../api/places';
import { readCoordinates, requestLocationPermission } from '../../services/location';

export interface DeviceLocation extends Coordinates {
  /** Null far from any city. */
  cityName: string | null;
}

export async function readDeviceLocation(): Promise<DeviceLocation> {
  const coordinates = await readCoordinates();
  const city = await fetchNearestCity(coordinates);
  return { ...coordinates, cityName: city?.name ?? null };
}

/** `requestLocation` asks for permission and resolves with null on a denial or a failure. */
export function useDeviceLocation() {
  const mutation = useMutation({
    mutationFn: async () => ((await requestLocationPermission()) ? readDeviceLocation() : null),
    meta: { handlesError: true },
  });
  return {
    requestLocation: () => mutation.mutateAsync().catch(() => null),
    isLocating: mutation.isPending,
    isDenied: mutation.data === null,
    hasFailed: mutation.isError,
  };
}
