import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMaxRounds, HOST_GAME_TYPES, HOST_GAMES } from '../../host-mode/setup';
import type { HostContent, HostGameType } from '../../host-mode/types';
import {
  useHostAccount,
  useHostContentQuery,
  useIsHostStoreLoaded,
  usePlayerNames,
  useStartHostGame,
} from '../../hooks/gameNight/useHostMode';
import { playHaptic } from '../../services/haptics';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { GameHeading } from '../games/GameHeading';
import { GameTile } from '../games/GameTile';
import { TopicChips } from '../games/TopicChips';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { SkeletonRows } from '../Skeleton';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { formatHostProgress, getHostGameAppearance, getHostGameName } from './catalog';
import { PlayerList } from './PlayerList';

interface HostSetupProps extends PropsWithChildren {
  /** The chat that receives the result, or null. */
  chatId: string | null;
  header: ReactNode;
  onOpenGame: () => void;
}

/** The screen that takes the players and the game. `children` lead its content. */
export function HostSetup(props: HostSetupProps) {
  const { t } = useTranslation('gameNight');
  const contentQuery = useHostContentQuery();
  const isStoreLoaded = useIsHostStoreLoaded();
  const content = contentQuery.data;

  if (content && isStoreLoaded) return <HostSetupForm {...props} content={content} />;
  return (
    <Screen header={props.header} hideOfflineBanner>
      {props.children}
      {!content && contentQuery.isPaused ? (
        <EmptyState
          icon="cloud-download-outline"
          tint="sky"
          title={t('setup.noPacksTitle')}
          message={t('setup.noPacksMessage')}
        />
      ) : (
        <QueryState query={contentQuery}>{() => <SkeletonRows />}</QueryState>
      )}
    </Screen>
  );
}

function HostSetupForm({
  chatId,
  content,
  header,
  onOpenGame,
  children,
}: HostSetupProps & { content: HostContent }) {
  const { t } = useTranslation(['gameNight', 'games']);
  const styles = useStyles();
  const startGame = useStartHostGame();
  const [playerNames, setPlayerNames] = usePlayerNames();
  const pausedGame = useHostAccount(({ game }) => (game?.phase === 'finished' ? null : game));
  const [type, setType] = useState<HostGameType>('trivia');
  const [topic, setTopic] = useState<string | null>(null);
  const [chosenRounds, setChosenRounds] = useState<number | null>(null);
  const maxRounds = getMaxRounds(type, playerNames.length, content);
  const rounds = Math.min(maxRounds, chosenRounds ?? HOST_GAMES[type].defaultRounds);
  const missingCount = HOST_GAMES[type].minPlayers - playerNames.length;

  const submitSetup = async () => {
    const mayStart =
      !pausedGame ||
      (await requestConfirmation({
        title: t('setup.replaceTitle'),
        message: t('setup.replaceMessage', { game: getHostGameName(pausedGame.type) }),
        confirmLabel: t('setup.replaceConfirm'),
        destructive: true,
      }));
    if (!mayStart) return;
    startGame({ type, playerNames, rounds, topic, chatId }, content);
    onOpenGame();
  };

  return (
    <Screen
      header={header}
      hideOfflineBanner
      contentStyle={styles.content}
      footer={
        <Button
          label={
            missingCount > 0
              ? t('setup.needsPlayers', { count: missingCount })
              : t('games:picker.start', { game: getHostGameName(type) })
          }
          disabled={missingCount > 0}
          onPress={() => void submitSetup()}
        />
      }
    >
      {children}
      {pausedGame && (
        <Card tone="soft">
          <GameHeading
            appearance={getHostGameAppearance(pausedGame.type)}
            title={t('setup.pausedGame', { game: getHostGameName(pausedGame.type) })}
            subtitle={formatHostProgress(pausedGame)}
            action={<Button label={t('games:card.open')} size="small" onPress={onOpenGame} />}
          />
        </Card>
      )}
      <SectionLabel>{t('setup.players')}</SectionLabel>
      <PlayerList playerNames={playerNames} limits={content.limits} onChange={setPlayerNames} />
      <SectionLabel>{t('setup.game')}</SectionLabel>
      <View role="radiogroup" aria-label={t('setup.game')} style={styles.tiles}>
        {HOST_GAME_TYPES.map((gameType) => (
          <GameTile
            key={gameType}
            name={getHostGameName(gameType)}
            detail={t('games:picker.minPlayers', { count: HOST_GAMES[gameType].minPlayers })}
            icon={getHostGameAppearance(gameType).icon}
            tint={getHostGameAppearance(gameType).tint}
            selected={gameType === type}
            onPress={() => {
              playHaptic('selection');
              setType(gameType);
            }}
          />
        ))}
      </View>
      <Stepper
        label={t('games:picker.rounds')}
        value={rounds}
        valueText={t('games:rounds', { count: rounds })}
        min={1}
        max={maxRounds}
        onChange={setChosenRounds}
      />
      {type === 'trivia' && (
        <TopicChips label={t('games:picker.topic')} topic={topic} onSelect={setTopic} />
      )}
      {type === 'trivia' && topic !== null && (
        <Text variant="caption" color="textMuted">
          {t('setup.topicHint')}
        </Text>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
}));
