import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles } from '../../../theme';
import { EntryBallot, EntryResults } from '../round/EntryBallot';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { getTopItems } from '../round/topItems';
import { WaitingLine } from '../round/WaitingLine';
import { WritingScreen } from '../round/WritingScreen';

const BLANK = '____';

export function FillInPlay({ view }: { view: GameViews['fillin'] }) {
  const { t } = useTranslation('games');
  const { game } = useGameSession();
  const [draft, setDraft] = useState('');

  if (game.state === 'prompt') {
    return (
      <RoundIntro caption={t('fillIn.intro')} text={view.sentence}>
        <FilledSentence sentence={view.sentence} />
      </RoundIntro>
    );
  }
  if (game.state === 'answering') {
    return (
      <WritingScreen
        label={t('fillIn.answer')}
        submitLabel={t('round.lockIn')}
        maxLength={view.maxLength}
        value={draft}
        onChange={setDraft}
      >
        <SentenceCard
          size="large"
          caption={t(view.myAnswer ? 'round.selected' : 'fillIn.intro')}
          sentence={view.sentence}
          answer={view.myAnswer ?? draft.trim()}
        />
        <WaitingLine />
      </WritingScreen>
    );
  }
  if (game.state === 'voting') {
    const myChoice = view.entries.find(({ hasMyVote }) => hasMyVote);
    return (
      <RoundScreen>
        <SentenceCard caption={t('fillIn.vote')} sentence={view.sentence} answer={myChoice?.text} />
        <EntryBallot entries={view.entries} />
      </RoundScreen>
    );
  }
  const [winner, tiedWinner] = getTopItems(view.entries, ({ voterIds }) => voterIds.length);
  return (
    <RoundScreen>
      <SentenceCard sentence={view.sentence} answer={tiedWinner ? undefined : winner?.text} />
      <EntryResults
        entries={view.entries}
        formatWinners={(names) => t('fillIn.winner', { names })}
      />
    </RoundScreen>
  );
}

interface SentenceProps {
  sentence: string;
  /** Replaces the blank. */
  answer?: string;
}

function SentenceCard({
  caption,
  size,
  ...sentenceProps
}: SentenceProps & { caption?: string; size?: 'large' }) {
  return (
    <PromptHeading caption={caption} tint="amber" size={size} text={sentenceProps.sentence}>
      <FilledSentence {...sentenceProps} />
    </PromptHeading>
  );
}

function FilledSentence({ sentence, answer }: SentenceProps) {
  const styles = useStyles();
  const [before, after] = sentence.split(BLANK);
  return (
    <>
      {before}
      {/* React Native's own Text inherits the font of the surrounding text. */}
      <Text style={answer ? styles.answer : styles.blank}>{answer || BLANK + BLANK}</Text>
      {after}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  answer: { backgroundColor: colors.white },
  // Lexend leaves gaps between underscores.
  blank: { letterSpacing: -5 },
}));
