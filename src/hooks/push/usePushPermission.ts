import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { pushNotifications } from '../../services/pushNotifications';

const PERMISSION_KEY = ['push', 'permission'];

export function usePushPermission() {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushNotifications.getPermission(),
    networkMode: 'always',
    // The user can change it in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushNotifications.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
  });
  return { permission, requestPermission };
}
