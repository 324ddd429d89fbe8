import { useTranslation } from 'react-i18next';

import { useCurrentUserId } from '../account/useCurrentUser';
import { useMemberName } from '../thread/useMemberName';

/** Like `useMemberName`, with "You" for the current user. */
export function usePersonLabel(chatId: string): (userId: string | null) => string {
  const { t } = useTranslation();
  const currentUserId = useCurrentUserId();
  const getName = useMemberName(chatId);
  return (userId) => (userId === currentUserId ? t('you') : getName(userId));
}
