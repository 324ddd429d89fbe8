import { ChatUnavailable, isChatUnavailable } from '../../components/chats/ChatUnavailable';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ThreadBody } from '../../components/thread/ThreadBody';
import { ThreadHeader } from '../../components/thread/ThreadHeader';
import { ThreadSkeleton } from '../../components/thread/ThreadSkeleton';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import type { ScreenProps } from '../../navigation/types';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const chatQuery = useChatQuery(route.params.chatId);

  if (isChatUnavailable(chatQuery.error)) {
    return (
      <Screen header={<ThreadHeader chat={undefined} />}>
        <ChatUnavailable />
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
