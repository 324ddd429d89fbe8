import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from '../../api/client';

type NotificationSettings = Schemas['NotificationSettings'];
type CategoryChange = Schemas['NotificationCategoryChange'];
export type NotificationCategory = CategoryChange['category'];

const SETTINGS_KEY = ['push', 'settings'];

export function useNotificationSettingsQuery() {
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: ({ signal }) => api.get('/api/v1/me/notification-settings', { signal }),
  });
}

export function useChangeNotificationCategory() {
  const queryClient = useQueryClient();
  const applyChange = ({ category, isEnabled }: CategoryChange) =>
    queryClient.setQueryData<NotificationSettings>(SETTINGS_KEY, (settings) => {
      if (!settings) return undefined;
      const others = settings.disabledCategories.filter((item) => item !== category);
      return { ...settings, disabledCategories: isEnabled ? others : [...others, category] };
    });

  return useMutation({
    mutationFn: (body: CategoryChange) => api.patch('/api/v1/me/notification-settings', { body }),
    onMutate: applyChange,
    onError: (_error, change) => applyChange({ ...change, isEnabled: !change.isEnabled }),
  });
}
