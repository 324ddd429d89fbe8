import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { useSetMuted } from '../../hooks/chats/useChatMutations';
import { ListRow } from '../ListRow';
import { Toggle } from '../Toggle';

export function MuteRow({ chat }: { chat: Chat }) {
  const { t } = useTranslation('chats');
  const setMuted = useSetMuted(chat.id);
  const isMuted = setMuted.isPending ? setMuted.variables : chat.isMuted;
  return (
    <ListRow
      divider
      icon="notifications-off-outline"
      title={t('settings.mute')}
      trailing={<Toggle label={t('settings.mute')} value={isMuted} onChange={setMuted.mutate} />}
    />
  );
}
