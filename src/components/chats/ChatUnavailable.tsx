import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../EmptyState';

export function isChatUnavailable(error: unknown): boolean {
  // A malformed id in a link matches no route on the server, which answers `not_found`.
  return ['chat_not_found', 'not_found'].some((code) => hasErrorCode(error, code));
}

/** Replaces the content of a screen whose chat was deleted or has removed the user. */
export function ChatUnavailable() {
  const { t } = useTranslation('thread');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="chatbubbles-outline"
      tint="coral"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{
        label: t('unavailable.action'),
        onPress: () => navigation.reset({ routes: [{ name: 'Chats' }] }),
      }}
    />
  );
}
