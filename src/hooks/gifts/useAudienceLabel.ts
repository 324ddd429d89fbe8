import { useTranslation } from 'react-i18next';

import { useMemberName } from '../thread/useMemberName';

/** Returns a function that says who can see an entry for `recipientId`. */
export function useAudienceLabel(chatId: string): (recipientId: string | null) => string {
  const { t } = useTranslation('gifts');
  const getName = useMemberName(chatId);
  return (recipientId) =>
    recipientId ? t('recipient.hidden', { name: getName(recipientId) }) : t('recipient.shared');
}
