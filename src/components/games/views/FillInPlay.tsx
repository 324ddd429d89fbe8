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
import { WaitingLine } from '../round/WaitingLine';

const BLANK = '____';

export function FillInPlay({ view }: { view: GameViews['fillin'] }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, me } = useGameSession();
  const [draft, setDraft] = useState('');

  if (game.state === 'prompt') {
    return <RoundIntro caption={t('fillIn.intro')} text={view.sentence} />;
  }
  if (game.state === 'answering') {
    const [before, after] = view.sentence.split(BLANK);
    return (
      <RoundScreen
        largeRing={!me?.isPending}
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
        <PromptHeading caption={t(view.myAnswer ? 'round.selected' : 'fillIn.intro')}>
          {before}
          <Text variant="title" color="accentText" style={styles.blank}>
            {view.myAnswer ?? (draft.trim() || BLANK)}
          </Text>
          {after}
        </PromptHeading>
        <WaitingLine />
      </RoundScreen>
    );
  }
  if (game.state === 'voting') {
    return (
      <RoundScreen largeRing>
        <PromptHeading caption={t('fillIn.vote')}>{view.sentence}</PromptHeading>
        <EntryBallot entries={view.entries} />
      </RoundScreen>
    );
  }
  return (
    <RoundScreen>
      <PromptHeading>{view.sentence}</PromptHeading>
      <EntryResults
        entries={view.entries}
        formatWinners={(names) => t('fillIn.winner', { names })}
      />
    </RoundScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  blank: { backgroundColor: colors.accentSoft },
}));
