import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameCommand, useJoinGame } from '../../hooks/games/useGameMutations';
import { useGameSession } from '../../hooks/games/useGameSession';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { GAME_CATALOG } from './catalog';
import { GameHeader } from './GameHeader';
import { GameRulesList } from './GameRulesList';
import { Appear } from './scoreboard/Appear';

const AVATAR_SIZE = 56;

/** `children` defaults to the list of players. */
export function Lobby({ children = <LobbyPlayers /> }: { children?: ReactNode }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game } = useGameSession();
  const { icon, tint, defaultRounds } = GAME_CATALOG[game.type];
  const timerText = t('seconds', { count: game.timerSeconds });
  return (
    <Screen header={<GameHeader />} footer={<LobbyButton />}>
      <Card tint={tint} style={styles.rules}>
        <View style={styles.rulesHeader}>
          <Icon name={icon} size={32} color="onTint" />
          <Text variant="label" color="onTint">
            {defaultRounds === null
              ? t('picker.secondsPerTurn', { count: game.timerSeconds })
              : `${t('rounds', { count: game.rounds })} · ${timerText}`}
          </Text>
        </View>
        <Text variant="title" color="onTint" maxFontSizeMultiplier={1.5}>
          {t(`catalog.${game.type}.tagline`)}
        </Text>
        <GameRulesList type={game.type} color="onTint" />
      </Card>
      {children}
    </Screen>
  );
}

export function LobbyPlayers() {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, getLabel } = useGameSession();
  const openSeatCount = Math.max(0, game.minPlayers - game.players.length);
  return (
    <>
      <SectionLabel>{t('lobby.players', { count: game.players.length })}</SectionLabel>
      <View style={styles.players}>
        {game.players.map((player) => (
          <Appear key={player.id} effect="pop" style={styles.player}>
            <Avatar person={player} size={AVATAR_SIZE} />
            <Text variant="label" numberOfLines={1}>
              {getLabel(player.id)}
            </Text>
          </Appear>
        ))}
        {Array.from({ length: openSeatCount }, (_, index) => (
          <View key={index} style={styles.player}>
            <View style={styles.openSeat} />
            <Text variant="secondary" color="textMuted">
              {t('lobby.emptySeat')}
            </Text>
          </View>
        ))}
      </View>
      {openSeatCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('lobby.inviteHint')}
        </Text>
      )}
    </>
  );
}

function LobbyButton() {
  const { t } = useTranslation('games');
  const { game, me, isLive } = useGameSession();
  const joinGame = useJoinGame(game.id);
  const startGame = useGameCommand(game, 'start');
  const missingCount = game.minPlayers - game.players.length;

  if (me) {
    return (
      <Button
        label={missingCount > 0 ? t('lobby.needsMore', { count: missingCount }) : t('lobby.start')}
        disabled={!isLive || missingCount > 0}
        loading={startGame.isPending}
        onPress={() => startGame.mutate()}
      />
    );
  }
  if (game.canJoin) {
    return (
      <Button
        label={t('lobby.join')}
        disabled={!isLive}
        loading={joinGame.isPending}
        onPress={() => joinGame.mutate()}
      />
    );
  }
  return (
    <Text color="textMuted" align="center">
      {t('lobby.full')}
    </Text>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  rules: { gap: spacing.md, padding: 20 },
  rulesHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  players: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  player: { width: '25%', maxWidth: 100, alignItems: 'center', gap: spacing.xs },
  openSeat: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    borderRadius: radii.pill,
  },
}));
