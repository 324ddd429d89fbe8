import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { useSubmitBeforeDeadline } from '../../../hooks/games/useSubmitBeforeDeadline';
import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Button } from '../../Button';
import { Text } from '../../Text';
import { RevealComment } from '../round/HostLine';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { getTopItems } from '../round/topItems';
import { WaitingLine } from '../round/WaitingLine';
import { WritingScreen } from '../round/WritingScreen';
import { Appear } from '../scoreboard/Appear';
import { AuthorPicker } from './AuthorPicker';

interface WhoSaidProps {
  view: GameViews['whosaid'];
}

export function WhoSaidPlay({ view }: WhoSaidProps) {
  const { t } = useTranslation('games');
  const { game } = useGameSession();
  const [draft, setDraft] = useState('');

  if (game.state === 'prompt') {
    return <RoundIntro caption={t('whoSaid.intro')} text={view.question} />;
  }
  if (game.state === 'voting') return <Guessing view={view} />;
  if (game.state === 'reveal') return <AuthorReveal view={view} />;
  return (
    <WritingScreen
      label={t('whoSaid.answer')}
      submitLabel={t('round.lockIn')}
      maxLength={view.maxLength}
      value={draft}
      onChange={setDraft}
    >
      <PromptHeading tint="lilac" size="large" caption={t('whoSaid.intro')} text={view.question} />
      {view.myAnswer && <QuoteBubble text={view.myAnswer} />}
      <WaitingLine />
    </WritingScreen>
  );
}

function Guessing({ view }: WhoSaidProps) {
  const { t } = useTranslation('games');
  const { me, canAct, pendingAction, submitAction } = useGameSession();
  const [guesses, setGuesses] = useState(view.quotes.map(({ myGuessId }) => myGuessId));
  const candidateIds = view.candidateIds.filter((candidateId) => candidateId !== me?.id);
  const unmatchedCount = view.quotes.filter(
    ({ isMine }, index) => !isMine && !guesses[index],
  ).length;
  useSubmitBeforeDeadline(guesses.some(Boolean) ? { authorGuesses: guesses } : null);

  const changeGuess = (quoteIndex: number, authorId: string | null) =>
    setGuesses(guesses.map((guess, index) => (index === quoteIndex ? authorId : guess)));

  return (
    <RoundScreen
      controls={
        me?.isPending && (
          <Button
            label={
              unmatchedCount > 0
                ? t('whoSaid.unmatched', { count: unmatchedCount })
                : t('whoSaid.submit')
            }
            disabled={!canAct || unmatchedCount > 0}
            loading={!!pendingAction}
            onPress={() => submitAction({ authorGuesses: guesses })}
          />
        )
      }
    >
      <PromptHeading caption={view.question} text={t('whoSaid.guess')} />
      {view.quotes.map(({ text, isMine }, quoteIndex) => (
        <QuoteBubble key={quoteIndex} text={text} delayMs={quoteIndex * 90}>
          {isMine ? (
            <Badge label={t('whoSaid.yourQuote')} />
          ) : (
            <AuthorPicker
              quote={text}
              candidateIds={candidateIds}
              selectedId={guesses[quoteIndex] ?? null}
              onChange={(authorId) => changeGuess(quoteIndex, authorId)}
            />
          )}
        </QuoteBubble>
      ))}
      <WaitingLine />
    </RoundScreen>
  );
}

function AuthorReveal({ view }: WhoSaidProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, getLabel, getName, getNames, getPlayer } = useGameSession();
  const bestIds = getTopItems(game.players, ({ roundPoints }) => roundPoints).map(({ id }) => id);
  const emptyComment = t(view.quotes.length === 0 ? 'round.noAnswers' : 'whoSaid.nobody');
  return (
    <RoundScreen>
      <PromptHeading caption={view.question} text={t('whoSaid.revealTitle')} />
      <RevealComment
        fallback={
          bestIds.length > 0 ? t('whoSaid.best', { names: getNames(bestIds) }) : emptyComment
        }
      />
      {view.quotes.map(({ text, authorId, correctGuesserIds, isMine, myGuessId }, index) => (
        <QuoteBubble key={index} text={text}>
          <Appear effect="pop" delayMs={300 + index * 350} style={styles.author}>
            <Avatar person={getPlayer(authorId ?? '')} size={36} />
            <View style={styles.name}>
              <Text weight="semibold" align="left" numberOfLines={1}>
                {getLabel(authorId ?? '')}
              </Text>
              <Text variant="caption" color="textMuted">
                {correctGuesserIds.length > 0
                  ? t('whoSaid.guessedBy', { names: getNames(correctGuesserIds) })
                  : t('whoSaid.unguessed')}
              </Text>
              {myGuessId && !isMine && (
                <Text
                  variant="caption"
                  weight="medium"
                  color={myGuessId === authorId ? 'success' : 'danger'}
                >
                  {myGuessId === authorId
                    ? t('whoSaid.rightGuess')
                    : t('whoSaid.wrongGuess', { name: getName(myGuessId) })}
                </Text>
              )}
            </View>
          </Appear>
        </QuoteBubble>
      ))}
    </RoundScreen>
  );
}

interface QuoteBubbleProps extends PropsWithChildren {
  text: string;
  delayMs?: number;
}

function QuoteBubble({ text, delayMs, children }: QuoteBubbleProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  return (
    <Appear delayMs={delayMs} style={styles.quote}>
      <View style={styles.bubble}>
        <Text weight="medium" color="onTint">
          {t('quote', { text })}
        </Text>
      </View>
      <View style={styles.authors}>{children}</View>
    </Appear>
  );
}

const useStyles = createStyles(({ radii, spacing, tints }) => ({
  quote: { gap: 6 },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: 14,
    borderRadius: radii.xl,
    borderBottomStartRadius: spacing.xs,
    backgroundColor: tints.lilac,
  },
  authors: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  name: { flexShrink: 1 },
  author: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
