import { useQuery } from '@tanstack/react-query';

import { chatKeys } from '../../api/chatKeys';
import { api } from '../../api/client';

export function useChatListQuery() {
  return useQuery({
    queryKey: chatKeys.list,
    queryFn: ({ signal }) => api.get('/api/v1/chats', { signal }),
  });
}
