import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import type { ScreenProps } from '../../navigation/types';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const chat = useChatQuery(route.params.chatId).data;
  return <Screen header={<StackHeader title={chat?.name ?? ''} />} />;
}
