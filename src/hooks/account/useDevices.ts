import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountKeys } from '../../api/account';
import { api } from '../../api/client';

export function useDevicesQuery() {
  return useQuery({
    queryKey: accountKeys.devices,
    queryFn: ({ signal }) => api.get('/api/v1/me/devices', { signal }),
  });
}

export function useSignOutDevice() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (deviceId: string) =>
      api.delete('/api/v1/me/devices/{device_id}', { path: { device_id: deviceId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKeys.devices }),
  });
}
