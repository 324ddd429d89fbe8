import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameType } from '../../api/games';
import { Card } from '../../components/Card';
import { HostModeToggle } from '../../components/gameNight/HostModeToggle';
import { ActiveGameBar } from '../../components/games/ActiveGameBar';
import { GAME_CATALOG, GAME_TYPES, getGameName } from '../../components/games/catalog';
import { GameSettingsForm } from '../../components/games/GameSettingsForm';
import { GameTile } from '../../components/games/GameTile';
import { LeaderboardButton } from '../../components/games/LeaderboardButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useActiveGameId } from '../../hooks/games/useGameQueries';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import type { ScreenProps } from '../../navigation/types';
import { playHaptic } from '../../services/haptics';
import { createStyles } from '../../theme';

export function GamePickerScreen({ navigation, route }: ScreenProps<'GamePicker'>) {
  const { chatId } = route.params;
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { data: chat } = useChatQuery(chatId);
  const activeGameId = useActiveGameId(chatId);
  const [selectedType, setSelectedType] = useState<GameType>('trivia');
  // A Relationships chat never names a winner between its members' arguments.
  const offeredTypes = GAME_TYPES.filter(
    (type) => type !== 'court' || chat?.roomType !== 'relationships',
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('picker.title')}
          subtitle={chat?.name}
          backIcon="close"
          actions={<LeaderboardButton chatId={chatId} />}
        />
      }
      footer={
        <GameSettingsForm
          chatId={chatId}
          type={selectedType}
          memberCount={chat?.members.length}
          isBlocked={!!activeGameId}
          onCreated={(gameId) => navigation.replace('Game', { chatId, gameId })}
        />
      }
    >
      {activeGameId && (
        <Card tone="soft" style={styles.activeGame}>
          <ActiveGameBar chatId={chatId} gameId={activeGameId} />
          <Text variant="caption" color="textMuted">
            {t('picker.oneAtATime')}
          </Text>
        </Card>
      )}
      <HostModeToggle value={false} onToggle={() => navigation.replace('HostSetup', { chatId })} />
      <View role="radiogroup" aria-label={t('title')} style={styles.tiles}>
        {offeredTypes.map((type) => {
          const { icon, tint, minPlayers, hasExactPlayerCount } = GAME_CATALOG[type];
          return (
            <GameTile
              key={type}
              name={getGameName(type)}
              detail={t(hasExactPlayerCount ? 'players' : 'picker.minPlayers', {
                count: minPlayers,
              })}
              icon={icon}
              tint={tint}
              selected={type === selectedType}
              onPress={() => {
                playHaptic('selection');
                setSelectedType(type);
              }}
            />
          );
        })}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  activeGame: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
}));
