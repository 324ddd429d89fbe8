import { useTranslation } from 'react-i18next';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { AvatarGroup } from '../AvatarGroup';
import { Appear } from '../scoreboard/Appear';
import { getOptionStatus, OptionButton } from './OptionButton';

interface ChoiceListProps {
  options: { text: string; playerIds: string[] }[];
  selectedIndex: number | null;
  correctIndex: number | null;
  /** Marks no option as right or wrong. */
  isVoided?: boolean;
}

/** Lettered options of which one is correct. The reveal adds who picked each. */
export function ChoiceList({ options, selectedIndex, correctIndex, isVoided }: ChoiceListProps) {
  const { t } = useTranslation('games');
  const { game, canAct, pendingAction, submitAction, getNames, getPlayer } = useGameSession();
  const canChoose = canAct && game.state !== 'reveal';
  const myIndex = selectedIndex ?? pendingAction?.optionIndex;
  return options.map(({ text, playerIds }, index) => (
    <Appear key={index} delayMs={index * 60}>
      <OptionButton
        index={index}
        text={text}
        status={isVoided ? 'muted' : getOptionStatus(index, myIndex, correctIndex)}
        description={
          playerIds.length > 0 ? t('round.pickedBy', { names: getNames(playerIds) }) : undefined
        }
        onPress={canChoose ? () => submitAction({ optionIndex: index }) : undefined}
      >
        {playerIds.length > 0 && (
          <Appear effect="pop">
            <AvatarGroup people={playerIds.map(getPlayer)} size={24} maxCount={3} />
          </Appear>
        )}
      </OptionButton>
    </Appear>
  ));
}
