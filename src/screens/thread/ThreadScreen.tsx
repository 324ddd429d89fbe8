import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ThreadBody } from '../../components/thread/ThreadBody';
import { ThreadHeader } from '../../components/thread/ThreadHeader';
import { ThreadSkeleton } from '../../components/thread/ThreadSkeleton';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import type { ScreenProps } from '../../navigation/types';

export function ThreadScreen({ navigation, route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation('thread');
  const chatQuery = useChatQuery(route.params.chatId);

  // A malformed id in a link matches no route on the server, which answers `not_found`.
  if (['chat_not_found', 'not_found'].some((code) => hasErrorCode(chatQuery.error, code))) {
    return (
      <Screen header={<ThreadHeader chat={undefined} />}>
        <EmptyState
          icon="chatbubbles-outline"
          tint="coral"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: () => navigation.popToTop() }}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={<ThreadHeader chat={chatQuery.data} />}>
      <QueryState query={chatQuery} skeleton={<ThreadSkeleton />}>
        {(chat) => <ThreadBody key={chat.id} chat={chat} destination={route.params} />}
      </QueryState>
    </Screen>
  );
}
