import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton } from '../IconButton';

export function GamesButton({ chat }: { chat: Chat }) {
  const { t } = useTranslation('games');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="game-controller-outline"
      label={t('title')}
      color="textMuted"
      onPress={() => navigation.navigate('GamePicker', { chatId: chat.id })}
    />
  );
}
