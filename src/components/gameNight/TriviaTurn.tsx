import { useTranslation } from 'react-i18next';

import { getCyclicItem, getPrompt } from '../../host-mode/turns';
import type { TriviaGame } from '../../host-mode/types';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { tintNames } from '../../theme';
import { getOptionStatus } from '../games/round/OptionButton';
import { AnswerGrid, AnswerTile } from './AnswerTile';
import { getOptionLetter } from './catalog';
import { Stage } from './Stage';

const TILE_APPEARANCES = {
  idle: { emphasis: 'normal' },
  muted: { emphasis: 'muted' },
  selected: { emphasis: 'strong', icon: 'mic', tint: 'amber' },
  correct: { emphasis: 'strong', icon: 'checkmark-circle', tint: 'sage' },
  wrong: { emphasis: 'muted', icon: 'close-circle' },
} as const;

export function TriviaTurn({ game }: { game: TriviaGame }) {
  const { t } = useTranslation('games');
  const dispatch = useHostDispatch();
  const { text, options, correctIndex } = getPrompt(game);
  const isReveal = game.phase === 'reveal';
  return (
    <>
      <Stage title={text} />
      <AnswerGrid>
        {options.map((option, optionIndex) => {
          const revealedIndex = isReveal ? correctIndex : null;
          const status = getOptionStatus(optionIndex, game.selectedIndex, revealedIndex);
          const isOtherSelected = status === 'idle' && game.selectedIndex !== null;
          return (
            <AnswerTile
              key={option}
              text={option}
              letter={getOptionLetter(optionIndex)}
              tint={getCyclicItem(tintNames, optionIndex)}
              {...TILE_APPEARANCES[status]}
              emphasis={isOtherSelected ? 'muted' : TILE_APPEARANCES[status].emphasis}
              description={
                status === 'correct' || status === 'wrong' ? t(`round.${status}`) : undefined
              }
              onPress={isReveal ? undefined : () => dispatch({ type: 'chooseOption', optionIndex })}
            />
          );
        })}
      </AnswerGrid>
    </>
  );
}
