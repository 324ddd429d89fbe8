import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { useIsShortScreen } from '../../../hooks/games/useIsShortScreen';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { AvatarGroup } from '../AvatarGroup';
import { RevealComment } from '../round/HostLine';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { getTopItems } from '../round/topItems';
import { Appear } from '../scoreboard/Appear';

/** More candidates than this get small cells, so that they fit without scrolling. */
const MAX_LARGE_CELL_COUNT = 4;

interface MostLikelyProps {
  view: GameViews['mostlikely'];
}

export function MostLikelyPlay({ view }: MostLikelyProps) {
  const { t } = useTranslation('games');
  const { game } = useGameSession();
  const question = t('mostLikely.question', { prompt: view.prompt });
  if (game.state === 'prompt') {
    return <RoundIntro caption={t('mostLikely.intro')} text={question} />;
  }
  return (
    <RoundScreen largeRing={view.candidates.length <= MAX_LARGE_CELL_COUNT}>
      <PromptHeading caption={t('mostLikely.intro')} text={question} />
      {game.state === 'reveal' ? <VoteResults view={view} /> : <CandidateGrid view={view} />}
    </RoundScreen>
  );
}

function CandidateGrid({ view }: MostLikelyProps) {
  const styles = useStyles();
  const { canAct, pendingAction, submitAction, getLabel, getPlayer } = useGameSession();
  const votedId = view.myVoteId ?? pendingAction?.playerId;
  const isCompact = view.candidates.length > MAX_LARGE_CELL_COUNT;
  const phoneColumnCount = isCompact ? 3 : 2;
  const columnCount = useIsWideLayout() ? 4 : phoneColumnCount;
  return (
    <View style={styles.grid}>
      {view.candidates.map(({ playerId }, index) => {
        const isSelected = playerId === votedId;
        return (
          <Appear
            key={playerId}
            delayMs={index * 60}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <Touchable
              role="radio"
              aria-label={getLabel(playerId)}
              aria-checked={isSelected}
              disabled={!canAct}
              onPress={() => submitAction({ playerId })}
              style={[
                styles.candidate,
                isCompact && styles.compactCandidate,
                !canAct && styles.readOnly,
                isSelected && styles.selected,
              ]}
            >
              <Avatar person={getPlayer(playerId)} size={isCompact ? 44 : 64} />
              <Text weight="medium" color={isSelected ? 'onInverse' : 'text'} numberOfLines={1}>
                {getLabel(playerId)}
              </Text>
              {isSelected && (
                <Icon name="lock-closed" size={18} color="onInverse" style={styles.lock} />
              )}
            </Touchable>
          </Appear>
        );
      })}
    </View>
  );
}

function VoteResults({ view }: MostLikelyProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { getLabel, getNames, getPlayer } = useGameSession();
  const isShort = useIsShortScreen();
  const winners = getTopItems(view.candidates, ({ voterIds }) => voterIds.length);
  const runnersUp = view.candidates
    .filter((candidate) => candidate.voterIds.length > 0 && !winners.includes(candidate))
    .sort((a, b) => b.voterIds.length - a.voterIds.length);
  const names = getNames(winners.map(({ playerId }) => playerId));
  const comment = t(winners.length === 1 ? 'mostLikely.winner' : 'mostLikely.tie', { names });
  return (
    <>
      {winners.length > 0 && (
        <View style={styles.winners}>
          {winners.map(({ playerId, voterIds }) => (
            <Appear key={playerId} effect="pop" delayMs={400} style={styles.winner}>
              <Avatar
                person={getPlayer(playerId)}
                size={winners.length === 1 && !isShort ? 112 : 64}
                style={styles.winnerAvatar}
              />
              <Text variant="title" color="onTint" align="center" numberOfLines={1}>
                {getLabel(playerId)}
              </Text>
              <AvatarGroup people={voterIds.map(getPlayer)} />
              <Text variant="label" color="onTint">
                {t('votes', { count: voterIds.length })}
              </Text>
            </Appear>
          ))}
        </View>
      )}
      {runnersUp.map(({ playerId, voterIds }) => (
        <Appear key={playerId} style={styles.runnerUp}>
          <Avatar person={getPlayer(playerId)} size={32} />
          <Text align="left" numberOfLines={1} style={styles.fill}>
            {getLabel(playerId)}
          </Text>
          <AvatarGroup people={voterIds.map(getPlayer)} size={22} maxCount={3} />
          <Text variant="label">{t('votes', { count: voterIds.length })}</Text>
        </Appear>
      ))}
      <RevealComment fallback={winners.length === 0 ? t('round.noVotes') : comment} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, tints }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -5 },
  cell: { padding: 5 },
  candidate: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.panel,
  },
  compactCandidate: { gap: spacing.xs, padding: spacing.sm },
  readOnly: { opacity: 1 },
  selected: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  lock: { position: 'absolute', top: spacing.sm, end: spacing.sm },
  winners: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.xxl,
    backgroundColor: tints.rose,
  },
  winner: { maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
  winnerAvatar: { borderWidth: 4, borderColor: colors.white },
  runnerUp: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
