import { useTranslation } from 'react-i18next';

import { useCurrentMinute } from '../chats/useCurrentMinute';

const DAY_MS = 86_400_000;

/** Example: "expires in 7 days". */
export function useExpiryText(expiresAt: string): string {
  const { t } = useTranslation('invites');
  const remainingDays = (Date.parse(expiresAt) - useCurrentMinute()) / DAY_MS;
  return t('expiresIn', { count: Math.max(1, Math.round(remainingDays)) });
}
