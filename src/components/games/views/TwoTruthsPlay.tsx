import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { useIsShortScreen } from '../../../hooks/games/useIsShortScreen';
import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Card } from '../../Card';
import { Text } from '../../Text';
import { AvatarGroup } from '../AvatarGroup';
import { ChoiceList } from '../round/ChoiceList';
import { HostLine, RevealComment } from '../round/HostLine';
import { OptionButton } from '../round/OptionButton';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { Stamp } from '../round/Stamp';
import { WaitingLine } from '../round/WaitingLine';
import { StageText } from '../StageText';
import { StatementsForm } from './StatementsForm';

interface TwoTruthsProps {
  view: GameViews['twotruths'];
}

export function TwoTruthsPlay({ view }: TwoTruthsProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, me, getName, getPlayer } = useGameSession();
  const isShort = useIsShortScreen();
  const { authorId } = view;

  if (game.state === 'prompt') {
    return <RoundIntro caption={t('twoTruths.theme')} text={view.theme} />;
  }
  if (game.state === 'answering' && me?.isPending) return <StatementsForm view={view} />;
  if (authorId === null) {
    return (
      <RoundScreen>
        <PromptHeading tint="coral" size="large" caption={t('twoTruths.theme')} text={view.theme} />
        {game.state === 'answering' && me?.hasActed && <HostLine text={t('twoTruths.submitted')} />}
        <RevealComment fallback={t('round.noAnswers')} />
        <WaitingLine />
      </RoundScreen>
    );
  }

  const name = getName(authorId);
  const isAuthor = authorId === me?.id;
  const isReveal = game.state === 'reveal';
  const question = isAuthor ? t('twoTruths.yourTurn') : t('twoTruths.question', { name });
  return (
    <RoundScreen>
      <View style={styles.author}>
        {!(isShort && isReveal) && <Avatar person={getPlayer(authorId)} size={isShort ? 64 : 96} />}
        <StageText
          role="heading"
          size={25}
          inset={32}
          text={isReveal ? t('twoTruths.revealTitle', { name }) : question}
        />
      </View>
      {isReveal && <StampedStatements view={view} name={name} />}
      {!isReveal && !isAuthor && (
        <ChoiceList
          key={authorId}
          options={view.statements}
          selectedIndex={view.myOptionIndex}
          correctIndex={null}
        />
      )}
      {!isReveal &&
        isAuthor &&
        view.statements.map(({ text }, index) => (
          <OptionButton key={text} index={index} text={text} status="muted">
            {index === view.lieIndex && <Badge label={t('twoTruths.lie')} tone="danger" />}
          </OptionButton>
        ))}
    </RoundScreen>
  );
}

function StampedStatements({ view, name }: TwoTruthsProps & { name: string }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { getNames, getPlayer } = useGameSession();
  const finderIds = view.statements.find((_, index) => index === view.lieIndex)?.playerIds ?? [];
  const getComment = () => {
    if (view.statements.every(({ playerIds }) => playerIds.length === 0)) return t('round.noVotes');
    if (finderIds.length === 0) return t('twoTruths.fooledAll', { name });
    return t('twoTruths.caught', { name, names: getNames(finderIds) });
  };
  return (
    <>
      {view.statements.map(({ text, playerIds }, index) => {
        const isLie = index === view.lieIndex;
        return (
          <Card key={index} style={styles.statement}>
            <View style={styles.statementText}>
              <Text weight="medium">{text}</Text>
              {playerIds.length > 0 && (
                <View style={styles.voters}>
                  <AvatarGroup people={playerIds.map(getPlayer)} size={22} maxCount={3} />
                  <Text variant="caption" color="textMuted" style={styles.statementText}>
                    {t('round.pickedBy', { names: getNames(playerIds) })}
                  </Text>
                </View>
              )}
            </View>
            <Stamp
              label={t(isLie ? 'twoTruths.stampLie' : 'twoTruths.stampTrue')}
              color={isLie ? 'danger' : 'success'}
              delayMs={isLie ? 1000 : 200 + index * 200}
            />
          </Card>
        );
      })}
      <RevealComment fallback={getComment()} />
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  author: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statement: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.lg,
  },
  statementText: { flex: 1, gap: spacing.xs },
  voters: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
