import { useCallback } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns a function that shows a chat's thread with only the chats list underneath. */
export function useOpenChat(): (chatId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (chatId) =>
      navigation.reset({ routes: [{ name: 'Chats' }, { name: 'Thread', params: { chatId } }] }),
    [navigation],
  );
}
