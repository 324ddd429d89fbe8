import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles } from '../../../theme';
import { Text } from '../../Text';
import { EntryBallot, EntryResults } from '../round/EntryBallot';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { TextAnswerForm } from '../round/TextAnswerForm';
import { getTopItems } from '../round/topItems';
import { WaitingLine } from '../round/WaitingLine';

const BLANK = '____';

export function FillInPlay({ view }: { view: GameViews['fillin'] }) {
  const { t } = useTranslation('games');
  const { game, me } = useGameSession();
  const [draft, setDraft] = useState('');

  if (game.state === 'prompt') {
    return <RoundIntro caption={t('fillIn.intro')} text={view.sentence} />;
  }
  if (game.state === 'answering') {
    return (
      <RoundScreen
        controls={
          me?.isPending && (
            <TextAnswerForm
              label={t('fillIn.answer')}
              submitLabel={t('round.lockIn')}
              maxLength={view.maxLength}
              value={draft}
              onChange={setDraft}
            />
          )
        }
      >
        <Sentence
          caption={t(view.myAnswer ? 'round.selected' : 'fillIn.intro')}
          sentence={view.sentence}
          answer={view.myAnswer ?? draft.trim()}
        />
        <WaitingLine />
      </RoundScreen>
    );
  }
  if (game.state === 'voting') {
    const myChoice = view.entries.find(({ hasMyVote }) => hasMyVote);
    return (
      <RoundScreen>
        <Sentence caption={t('fillIn.vote')} sentence={view.sentence} answer={myChoice?.text} />
        <EntryBallot entries={view.entries} />
      </RoundScreen>
    );
  }
  const [winner, tiedWinner] = getTopItems(view.entries, ({ voterIds }) => voterIds.length);
  return (
    <RoundScreen>
      <Sentence sentence={view.sentence} answer={tiedWinner ? undefined : winner?.text} />
      <EntryResults
        entries={view.entries}
        formatWinners={(names) => t('fillIn.winner', { names })}
      />
    </RoundScreen>
  );
}

interface SentenceProps {
  caption?: string;
  sentence: string;
  /** Takes the blank's position. */
  answer?: string;
}

function Sentence({ caption, sentence, answer }: SentenceProps) {
  const styles = useStyles();
  const [before, after] = sentence.split(BLANK);
  return (
    <PromptHeading caption={caption} tint="amber">
      {before}
      <Text variant="title" color="onTint" style={answer ? styles.answer : styles.blank}>
        {answer || BLANK + BLANK}
      </Text>
      {after}
    </PromptHeading>
  );
}

const useStyles = createStyles(({ colors }) => ({
  answer: { backgroundColor: colors.white },
  // Lexend leaves gaps between underscores.
  blank: { letterSpacing: -4 },
}));
