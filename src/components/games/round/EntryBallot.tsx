import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../api/client';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Card } from '../../Card';
import { Text } from '../../Text';
import { AvatarGroup } from '../AvatarGroup';
import { Appear } from '../scoreboard/Appear';
import { RevealComment } from './HostLine';
import { OptionButton } from './OptionButton';
import { getTopItems } from './topItems';

type Entry = Schemas['VotedEntry'];

/** The players' texts as options. The viewer's own cannot be chosen. */
export function EntryBallot({ entries }: { entries: Entry[] }) {
  const { t } = useTranslation('games');
  const { canAct, pendingAction, submitAction } = useGameSession();
  return entries.map(({ text, isMine, hasMyVote }, index) => {
    const isSelected = hasMyVote || pendingAction?.optionIndex === index;
    const unselectedStatus = isMine ? 'muted' : 'idle';
    return (
      <Appear key={index} delayMs={index * 90}>
        <OptionButton
          index={index}
          text={text}
          status={isSelected ? 'selected' : unselectedStatus}
          description={isMine ? t('round.yours') : undefined}
          onPress={canAct && !isMine ? () => submitAction({ optionIndex: index }) : undefined}
        >
          {isMine && <Badge label={t('round.yours')} />}
        </OptionButton>
      </Appear>
    );
  });
}

interface EntryResultsProps {
  entries: Entry[];
  formatWinners: (names: string) => string;
}

/** The entries by vote count with their authors, animated in from the last to the winner. */
export function EntryResults({ entries, formatWinners }: EntryResultsProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { getLabel, getNames, getPlayer } = useGameSession();
  const sortedEntries = [...entries].sort((a, b) => b.voterIds.length - a.voterIds.length);
  const winners = getTopItems(entries, ({ voterIds }) => voterIds.length);
  const winnerIds = winners.flatMap(({ authorId }) => authorId ?? []);
  const emptyComment = t(entries.length === 0 ? 'round.noAnswers' : 'round.noVotes');
  return (
    <>
      <RevealComment
        fallback={winners.length > 0 ? formatWinners(getNames(winnerIds)) : emptyComment}
      />
      {sortedEntries.map((entry, index) => {
        const isWinner = winners.includes(entry);
        const color = isWinner ? 'onTint' : 'text';
        const delayMs = (1 - index / entries.length) * 900;
        const authorId = entry.authorId ?? '';
        return (
          <Appear key={authorId} delayMs={delayMs} effect={isWinner ? 'pop' : 'rise'}>
            <Card style={[styles.entry, isWinner && styles.winner]}>
              <Text
                variant={isWinner ? 'title' : 'body'}
                color={color}
                maxFontSizeMultiplier={isWinner ? 1.5 : 2}
              >
                {entry.text}
              </Text>
              <View style={styles.row}>
                <Avatar person={getPlayer(authorId)} size={24} />
                <Text
                  variant="label"
                  color={color}
                  align="left"
                  numberOfLines={1}
                  style={styles.author}
                >
                  {getLabel(authorId)}
                </Text>
                <AvatarGroup people={entry.voterIds.map(getPlayer)} size={22} maxCount={3} />
                <Text variant="label" weight="semibold" color={color}>
                  {t('votes', { count: entry.voterIds.length })}
                </Text>
              </View>
            </Card>
          </Appear>
        );
      })}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  entry: { gap: spacing.sm, borderRadius: radii.lg },
  winner: { borderColor: colors.accent, backgroundColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
}));
