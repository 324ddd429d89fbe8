import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton } from '../IconButton';

export function LeaderboardButton({ chatId }: { chatId: string }) {
  const { t } = useTranslation('games');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="podium-outline"
      label={t('leaderboard.title')}
      onPress={() => navigation.navigate('Leaderboard', { chatId })}
    />
  );
}
