import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGameCommand } from '../../hooks/games/useGameMutations';
import { useGameSession } from '../../hooks/games/useGameSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { requestConfirmation } from '../../stores/confirmationStore';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { StackHeader } from '../StackHeader';
import { Text } from '../Text';
import { formatProgress, formatTopic, getGameName } from './catalog';
import { GameRulesList } from './GameRulesList';

interface GameHeaderProps {
  /** Defaults to the round and the topic. */
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a running game. Closing it keeps the player in the game. */
export function GameHeader({ subtitle, actions }: GameHeaderProps) {
  const { t } = useTranslation('games');
  const navigation = useAppNavigation();
  const { game, me, isLive } = useGameSession();
  const leaveGame = useGameCommand(game, 'leave');
  const endGame = useGameCommand(game, 'end');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const progress = game.state === 'lobby' ? t('lobby.subtitle') : formatProgress(game);
  const returnToChat = () => navigation.popTo('Thread', { chatId: game.chatId });

  const confirmEnd = async () => {
    setIsMenuVisible(false);
    const isConfirmed = await requestConfirmation({
      title: t('menu.endTitle'),
      message: t('menu.endMessage'),
      confirmLabel: t('menu.endConfirm'),
      destructive: true,
    });
    if (isConfirmed) endGame.mutate();
  };
  const leaveAndClose = () => {
    setIsMenuVisible(false);
    leaveGame.mutate();
    returnToChat();
  };

  return (
    <>
      <StackHeader
        title={getGameName(game.type)}
        showsFullTitle
        subtitle={subtitle ?? (game.topic ? `${progress} · ${formatTopic(game.topic)}` : progress)}
        backIcon="down"
        onBack={returnToChat}
        actions={
          <>
            {actions}
            <IconButton
              icon="information-circle-outline"
              label={t('menu.open')}
              onPress={() => setIsMenuVisible(true)}
            />
          </>
        }
      />
      <Sheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        caption={t('lobby.howToPlay')}
        title={getGameName(game.type)}
      >
        <GameRulesList type={game.type} />
        {me && me.status !== 'left' && (
          <>
            <Button
              label={t('menu.leave')}
              variant="secondary"
              icon="exit-outline"
              disabled={!isLive}
              onPress={leaveAndClose}
            />
            {game.state !== 'lobby' && (
              <Text variant="caption" color="textMuted" align="center">
                {t('menu.leaveHint')}
              </Text>
            )}
          </>
        )}
        {game.canEnd && (
          <Button
            label={t('menu.end')}
            variant="ghost"
            disabled={!isLive}
            onPress={() => void confirmEnd()}
          />
        )}
      </Sheet>
    </>
  );
}
